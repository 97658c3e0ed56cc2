import { createHash, randomBytes } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { webDavCloud } from '../../src/sync/clouds/webdav';
import { stool } from '../support/diary';
import { hasApache, startApache } from './support/apache';
import { deviceOn, syncInOrder } from './support/device';
import { overFetch } from './support/overFetch';
import { PASSWORD, USER } from './support/rclone';

const failsWith = (problem, work) => expect(work).rejects.toMatchObject({ problem });

// `npm test` needs only Node, but CI must not pass without Apache.
describe.runIf(hasApache || process.env.CI)('Apache’s mod_dav', () => {
  let apache;
  beforeAll(async () => {
    apache = await startApache(`
Redirect 301 /old/ /basic/
Redirect 302 /older/ /old/
Redirect 308 /was/ /digest/
Redirect 302 /loop/ /loop/`);
    return apache.stop;
  });

  const open = (path, password = PASSWORD) =>
    webDavCloud(overFetch, { address: apache.address + path, user: USER, password });

  async function empty(path) {
    const cloud = open(path);
    await cloud.delete((await cloud.fetchChanges(null)).added.map(({ ref }) => ref));
  }

  test.each([
    ['Basic', 'basic/'],
    ['Digest', 'digest/'],
    ['two redirects', 'older/'],
    ['a redirect and Digest', 'was/'],
  ])('two devices sync through %s, and a wrong password is called that', async (_, path) => {
    const phone = await deviceOn(open(path), { records: [stool('2026-03-02T08:00', 4, { id: 'mine' })] });
    const tablet = await deviceOn(open(path));
    await syncInOrder(phone, tablet);
    expect(await tablet.ids()).toEqual(['mine']);
    await failsWith('signedOut', open(path, 'wrong').fetchChanges(null));
    await empty(path);
    expect((await open(path).fetchChanges(null)).added).toEqual([]);
  });

  test('a redirect that never ends is named', () => failsWith('moved', open('loop/').fetchChanges(null)));

  test('a full disk is named, and the entry goes up once there is room', async () => {
    const cloud = open('basic/');
    const phone = await deviceOn(cloud);
    await phone.sync();
    await failsWith('full', cloud.save('too-large', randomBytes(260 * 1024)));
    const fillers = [];
    const fill = async () => fillers.push(await cloud.save(`filler-${fillers.length}`, randomBytes(4096))) && fill();
    await failsWith('full', fill());

    await phone.put(stool('2026-03-02T08:00', 4, { id: 'waiting' }));
    await failsWith('full', phone.sync());
    await cloud.delete(fillers);
    const tablet = await deviceOn(open('basic/'));
    await syncInOrder(phone, tablet);
    expect([await tablet.ids(), (await tablet.state()).findings.damaged]).toEqual([['waiting'], 0]);
  });
});

describe('a scripted server', () => {
  /** Gives `replies` in turn, each a status and its headers. */
  function answering(...replies) {
    const requests = [];
    async function http(request) {
      const [status, headers = {}] = replies[requests.push(request) - 1];
      return { status, headers, body: Uint8Array.of(7) };
    }
    return { requests, cloud: webDavCloud(http, { address: 'https://dav.example/a/', user: 'jo', password: 'pw' }) };
  }

  test.each([
    'https://other.example/gut-diary/file',
    '//dav.example.other.example/gut-diary/file',
    'https://dav.example@other.example/gut-diary/file',
    'https://dav.example:8443/gut-diary/file',
    'http://dav.example/gut-diary/file',
    '/documents/',
    'https://[',
  ])('nothing is sent on to %s', async (location) => {
    const { cloud, requests } = answering([307, { location }]);
    await failsWith('moved', cloud.delete(['file']));
    expect(requests).toHaveLength(1);
  });

  test('a download may come from another host, without the password and not over plain http', async () => {
    const elsewhere = [302, { location: 'https://files.example/signed' }];
    const { cloud, requests } = answering(elsewhere, [200]);
    expect(await cloud.read('file')).toEqual(Uint8Array.of(7));
    expect(requests.map(({ headers }) => 'authorization' in headers)).toEqual([true, false]);
    await failsWith('moved', answering(elsewhere, [404]).cloud.read('file'));
    await failsWith('moved', answering([302, { location: 'http://files.example/' }]).cloud.read('file'));
  });

  test('a save that is sent to see another page has not succeeded', () =>
    failsWith('refused', answering([303, { location: '/sign-in' }], [200]).cloud.save('file', Uint8Array.of(1))));

  test.each(['NTLM', 'Negotiate, Bearer realm="x"', 'Digest realm="x", nonce="1", algorithm=SHA-512-256'])(
    'a server that wants %s is not blamed on the password',
    (challenge) => failsWith('signInMethod', answering([401, { 'www-authenticate': challenge }]).cloud.read('file')),
  );

  test('Digest also signs with SHA-256, and takes a new nonce when the old is stale', async () => {
    const asking = (nonce) => [
      401,
      { 'www-authenticate': `Digest realm="r", qop="auth-int, auth", algorithm=SHA-256, nonce="${nonce}"` },
    ];
    const { cloud, requests } = answering(asking('first'), [200], asking('second'), [200]);
    await cloud.read('file');
    await cloud.read('file');
    const { authorization } = requests[3].headers;
    const hash = (text) => createHash('sha256').update(text).digest('hex');
    const [, cnonce] = /cnonce="(\w+)"/.exec(authorization);
    expect(authorization).toContain(
      hash(`${hash('jo:r:pw')}:second:00000001:${cnonce}:auth:${hash('GET:/a/gut-diary/file')}`),
    );
  });
});
