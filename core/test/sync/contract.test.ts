import { randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import which from 'which';
import { cloudKitCloud } from '../../src/sync/clouds/cloudKit';
import { driveCloud } from '../../src/sync/clouds/drive';
import { readAddress, webDavCloud } from '../../src/sync/clouds/webdav';
import { newFileName } from '../../src/sync/fileName';
import { deleteAll } from '../../src/sync/wipe';
import { stool } from '../support/diary';
import { cloudKitDouble } from './support/cloudKitDouble';
import { deviceOn, KEY, syncInOrder } from './support/device';
import { driveDouble } from './support/driveDouble';
import { overFetch } from './support/overFetch';
import { PASSWORD, startRclone, USER } from './support/rclone';

// `npm test` needs only Node. CI installs rclone, and its browser tests fail without it.
const hasRclone = which.sync('rclone', { nothrow: true }) !== null;

let rclone;
beforeAll(async () => void (rclone = hasRclone ? await startRclone() : null));
afterAll(() => rclone?.stop());

/** Each gives `open` for a new device's adapter, and a `service` whose `condition` can be set. */
const CLOUDS = {
  CloudKit() {
    const service = cloudKitDouble();
    return {
      service,
      open: () => cloudKitCloud(service.module),
      erase: service.eraseZone,
      switchAccount: () => void (service.user = '_second'),
    };
  },

  Drive() {
    const service = driveDouble();
    return {
      service,
      open: () => driveCloud(service.http, service.signIn),
      erase: service.eraseFolder,
      switchAccount: () => void (service.user = 'second'),
    };
  },

  WebDAV() {
    const folder = mkdtempSync(join(rclone.root, 'home '));
    const login = { ...readAddress(rclone.address + basename(folder)), user: USER, password: PASSWORD };
    const service = { condition: null, requests: 0 };
    // rclone cannot be made full or busy, so those two answers are put in front of it.
    async function http(request) {
      service.requests++;
      const { condition } = service;
      if (condition === 'offline') throw new TypeError('fetch failed');
      if (condition === 'throttled') return { status: 429, headers: { 'retry-after': '30' }, body: new Uint8Array() };
      if (condition === 'full' && request.method === 'PUT') return { status: 507, headers: {}, body: new Uint8Array() };
      if (condition === 'signedOut') request.headers.authorization = `Basic ${btoa(`${USER}:revoked`)}`;
      const reply = await overFetch(request);
      if (condition === 'replyLost' && reply.status === 201) throw new TypeError('fetch failed');
      return reply;
    }
    return {
      service,
      open: () => webDavCloud(http, login),
      erase: () => rmSync(join(folder, 'gut-diary'), { recursive: true }),
      switchAccount() {
        mkdirSync(join(folder, 'second'));
        login.address += 'second/';
      },
    };
  },
};

const aName = () => newFileName(KEY.id, 0, randomBytes);
const someBytes = (count = 100) => new Uint8Array(randomBytes(count));
const entry = (id) => stool('2026-03-02T08:00', 4, { id });

describe.each(Object.keys(CLOUDS))('%s', (name) => {
  let provider, cloud, token, known;

  /** Follows the changes as the engine does, and gives the names that are there. */
  async function follow() {
    const changes = await cloud.fetchChanges(token);
    if (changes.whole) known.clear();
    for (const file of changes.added) known.set(file.ref, file.name);
    for (const ref of changes.removed) known.delete(ref);
    token = changes.token;
    return [...known.values()].sort();
  }

  beforeEach(async ({ skip }) => {
    skip(name === 'WebDAV' && !hasRclone, 'needs rclone on PATH');
    provider = CLOUDS[name]();
    [cloud, token, known] = [provider.open(), null, new Map()];
    expect(await follow()).toEqual([]);
  });

  test('gives back the bytes that were saved, under the ref that it lists', async () => {
    const [file, bytes] = [aName(), someBytes(900_000)];
    const ref = await cloud.save(file, bytes);
    expect((await provider.open().fetchChanges(null)).added).toEqual([{ ref, name: file }]);
    expect(Buffer.compare(await cloud.read(ref), bytes)).toBe(0);
  });

  test('reports saves and deletions since a token, and takes a second deletion calmly', async () => {
    const [first, second] = [aName(), aName()];
    const ref = await cloud.save(first, someBytes());
    expect(await follow()).toEqual([first]);
    await cloud.save(second, someBytes());
    await cloud.delete([ref]);
    await cloud.delete([ref]);
    expect(await follow()).toEqual([second]);
    expect(await cloud.read(ref)).toBeNull();
  });

  test('lists and deletes more files than fit a page or a request', async () => {
    const names = Array.from({ length: name === 'WebDAV' ? 40 : 450 }, aName).sort();
    for (const file of names) await cloud.save(file, someBytes(1));
    expect(await follow()).toEqual(names);
    expect((await cloud.fetchChanges(null)).added).toHaveLength(names.length);
    await cloud.delete([...known.keys()]);
    expect(await follow()).toEqual([]);
  });

  test('starts again from nothing when its token has expired', async () => {
    const ref = await cloud.save(aName(), someBytes());
    await follow();
    const file = aName();
    await cloud.save(file, someBytes());
    await cloud.delete([ref]);
    provider.service.tokenEra++;
    expect(await follow()).toEqual([file]);
  });

  test('lists a file whose save got no reply', async () => {
    await cloud.save(aName(), someBytes());
    provider.service.condition = 'replyLost';
    const file = aName();
    await expect(cloud.save(file, someBytes())).rejects.toMatchObject({ problem: 'unreachable' });
    expect(await follow()).toContain(file);
  });

  test.each([
    ['signedOut', 'signedOut'],
    ['full', 'full'],
    ['offline', 'unreachable'],
    ['throttled', 'busy'],
  ])('keeps an entry on the device while %s, says so, and sends it afterwards', async (condition, problem) => {
    const [phone, tablet] = [await deviceOn(cloud), await deviceOn(provider.open())];
    await phone.sync();
    await phone.put(entry('waiting'));
    provider.service.condition = condition;
    const retryAfterMs = condition === 'throttled' && name !== 'Drive' ? 30_000 : 0;
    await expect(phone.sync()).rejects.toMatchObject({ problem, retryAfterMs });
    expect((await phone.state()).problem).toBe(problem);
    provider.service.condition = null;
    await syncInOrder(phone, tablet);
    expect([await tablet.ids(), (await phone.state()).problem]).toEqual([['waiting'], null]);
  });

  test('sends nothing to another account', async () => {
    const phone = await deviceOn(cloud, { records: [entry('mine')] });
    await phone.sync();
    provider.switchAccount();
    phone.link.cloud = cloud = provider.open();
    await expect(phone.sync()).rejects.toMatchObject({ problem: 'otherAccount' });
    expect([await follow(), await phone.ids()]).toEqual([[], ['mine']]);
  });

  test('deletes nothing when the cloud was erased, and uploads again only when told to', async () => {
    const phone = await deviceOn(cloud, { records: [entry('mine')] });
    await phone.sync();
    provider.erase();
    await expect(phone.sync()).rejects.toMatchObject({ problem: 'emptied' });
    expect([await follow(), await phone.ids()]).toEqual([[], ['mine']]);
    await phone.connect();
    await phone.sync();
    const tablet = await deviceOn(provider.open());
    await tablet.sync();
    expect(await tablet.ids()).toEqual(['mine']);
  });

  test('carries one new entry in at most three requests, and Delete all to a second device', async () => {
    const [phone, tablet] = [await deviceOn(cloud), await deviceOn(provider.open())];
    await phone.sync();
    await phone.put(entry('new'));
    Object.assign(provider.service, { requests: 0, uploaded: 0 });
    await phone.sync();
    expect(provider.service.requests).toBeLessThanOrEqual(3);
    expect(provider.service.uploaded).toBeLessThanOrEqual(2000);
    await tablet.sync();
    expect(await tablet.ids()).toEqual(['new']);
    await deleteAll(phone.diary);
    await syncInOrder(phone, tablet);
    expect([await tablet.versions(), (await follow()).length]).toEqual([[], 1]);
  });
});

test('Drive renews an expired access token, but never into another account', async () => {
  const { service, open, switchAccount } = CLOUDS.Drive();
  const cloud = open();
  await cloud.account();
  service.expireAccessTokens();
  expect(await cloud.read(await cloud.save(aName(), Uint8Array.of(7)))).toEqual(Uint8Array.of(7));
  service.expireAccessTokens();
  switchAccount();
  await expect(cloud.save(aName(), someBytes())).rejects.toMatchObject({ problem: 'otherAccount' });
});

describe('WebDAV', () => {
  const answering = (status, text) =>
    webDavCloud(async () => ({ status, headers: {}, body: Buffer.from(text) }), {
      address: '/',
      user: '',
      password: '',
    });
  const listing =
    '<d:multistatus xmlns:d="DAV:"><d:response><d:href>/dav/gut-diary/</d:href></d:response>' +
    '<d:response><d:href>/dav/gut-diary/v1%2Dab</d:href></d:response></d:multistatus>';

  test.runIf(hasRclone)('refuses a folder that does not exist', async () => {
    const cloud = webDavCloud(overFetch, { address: `${rclone.address}nowhere/`, user: USER, password: PASSWORD });
    await expect(cloud.fetchChanges(null)).rejects.toMatchObject({ problem: 'refused' });
  });

  test('takes neither a web page nor a listing that broke off for an empty folder', async () => {
    expect((await answering(207, listing).fetchChanges(null)).added).toEqual([{ ref: 'v1-ab', name: 'v1-ab' }]);
    for (const cloud of [answering(200, '<html>Sign in</html>'), answering(207, listing.slice(0, 87))])
      await expect(cloud.fetchChanges(null)).rejects.toMatchObject({ problem: 'refused' });
  });

  test.each([
    [' Cloud.Example.com/dav/My Files ', { address: 'https://cloud.example.com/dav/My%20Files/' }],
    ['HTTPS://cloud.example.com:8443/a%40b//', { address: 'https://cloud.example.com:8443/a%40b/' }],
    ['http://localhost:8080', { address: 'http://localhost:8080/' }],
    ['http://localhost.example.com', 'notEncrypted'],
    ['https://me:secret@cloud.example.com', 'notAnAddress'],
    ['ftp://cloud.example.com', 'notAnAddress'],
    ['', 'notAnAddress'],
  ])('reads the address "%s"', (typed, expected) => expect(readAddress(typed)).toEqual(expected));
});
