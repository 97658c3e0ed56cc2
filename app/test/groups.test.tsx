import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { stool } from '../../core/test/support/diary';
import { leaveAllGroups } from '@/state/groups/leaveAll';
import { launch, press, storedDiary } from './support/app';

jest.mock('@/platform/groupServer', () => ({ groupServer: 'https://groups.example' }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

// The browser tests use the real server. This stand-in shows that the screens also run with the phones' modules.
const [ME, GROUP] = ['1', '2'].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`);
const created_at = '2027-01-01T00:00:00Z';
let groupIds, calls, sockets, group, refusing, slowAnswer;

const ANSWERS = {
  'POST /members': () => ({ member_id: ME, token: 'first', renewal_secret: 'secret' }),
  'POST /tokens': () => ({ member_id: ME, token: 'renewed' }),
  'POST /groups': ({ id, name, nickname }) => {
    groupIds.push(id);
    const mine = { member_id: ME, nickname, role: 'owner', in_ranking: false };
    return (group = { id: GROUP, name, invite_code: 'K7M2PQ9X', created_at, member_count: 1, ...mine });
  },
  'GET /groups': () => ({ groups: [group] }),
  'GET /groups/ID/posts': () => ({ posts: [], next: null }),
  'PUT /groups/ID/ranking': () => ((group.in_ranking = true), {}),
  'GET /groups/ID/ranking/2026-12': () => ({ entries: [], waiting: 0 }),
};

beforeEach(async () => {
  [groupIds, calls, sockets, refusing, slowAnswer] = [[], [], [], null, null];
  await AsyncStorage.clear();
  globalThis.fetch = async (url, { method, body }) => {
    const route = `${method} ${url.replace('https://groups.example/v1', '').replace(GROUP, 'ID')}`;
    calls.push(body && route.includes('ranking') ? `${route} ${body}` : route);
    if (body?.includes('bowel_count')) await slowAnswer;
    const refusal = route === refusing && { error: 'not_a_member', message: 'No' };
    const json = refusal || (ANSWERS[route]?.(body && JSON.parse(body)) ?? {});
    return { status: refusal ? 403 : 200, headers: new Map(), json: async () => json };
  };
  globalThis.WebSocket = class {
    constructor(url) {
      sockets.push(Object.assign(this, { url }));
    }
    close() {}
  };
});
afterEach(() => act(async () => leaveAllGroups(await storedDiary())));

async function createGroup(options = {}) {
  await launch({ path: '/groups', ...options });
  await press('Test purchase (no charge)');
  await press('Create');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Morning club');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Fern');
  expect(calls).toEqual([]);
  await press('Create group');
}

test('a new group shares its code through the system sheet, and shows what its socket brings', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createGroup();
  await press('Share code');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('K7M2PQ9X') });

  const post = { id: ME, group_id: GROUP, member_id: GROUP, nickname: 'Moss', summary: null, removed: false };
  expect(sockets.map(({ url }) => url)).toEqual(['wss://groups.example/v1/live']);
  act(() =>
    sockets[0].onmessage({ data: JSON.stringify({ type: 'post', post: { ...post, body: 'Hello', created_at } }) }),
  );
  await screen.findByText('Hello');
});

test('creating a group again after a lost answer sends the same id', async () => {
  const answer = globalThis.fetch;
  globalThis.fetch = async (url, init) => {
    const response = await answer(url, init);
    if (calls.at(-1) === 'POST /groups' && groupIds.length === 1) throw new TypeError('Network request failed');
    return response;
  };
  await createGroup();
  await waitFor(() => expect(groupIds).toHaveLength(1));
  await press('Create group');
  await screen.findByText('K7M2PQ9X');
  expect(groupIds).toEqual([expect.any(String), groupIds[0]]);
});

test('a refusal is worded from its code and fields, and by the server only where its code is unknown', async () => {
  const answer = globalThis.fetch;
  let refusal = { error: 'too_many_groups', message: 'No' };
  globalThis.fetch = async (url, init) =>
    url.endsWith('/groups') && init.method === 'POST'
      ? { status: 409, headers: new Map(), json: async () => refusal }
      : answer(url, init);
  await createGroup();
  await screen.findByText('You can be in 20 groups at most. Leave one first.');
  for (const [sent, shown] of [
    [{ error: 'abusive_text', message: 'No', words: 'club' }, /^The group rules do not allow “club”/],
    [{ error: 'invalid', message: 'body/name Invalid input' }, 'The request is not valid.'],
    [{ error: 'closed', message: 'No new groups today.' }, 'No new groups today.'],
  ]) {
    refusal = sent;
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await press('Create group');
    await screen.findByText(shown);
  }
});

test('a burst of changes by others costs one reading of the feed', async () => {
  await createGroup();
  await screen.findByText('K7M2PQ9X');
  calls = [];
  for (let count = 0; count < 20; count++) await act(async () => sockets[0].onmessage({ data: '{"type":"members"}' }));
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(calls.filter((call) => call.includes('posts'))).toHaveLength(1);
});

test('a refusal renews the token once, and then shows "Group unavailable"', async () => {
  refusing = 'GET /groups/ID/posts';
  await createGroup();
  await screen.findByText('Group unavailable');
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(calls.filter((call) => /posts|tokens/.test(call))).toEqual([refusing, 'POST /tokens', refusing]);
});

test("a month's counts go up when it ends with the app open, and never before", async () => {
  await createGroup({
    now: '2027-01-31T12:00:00Z',
    records: [stool('2026-12-15T09:00', 4), stool('2027-01-15T09:00', 4), stool('2027-01-16T09:00', 6)],
  });
  const uploads = () => calls.filter((call) => call.includes('bowel_count'));
  expect(uploads()).toEqual([]);
  await press('Ranking');
  await press(/^Take part/, 'switch');
  await waitFor(() => expect(uploads()).toEqual(['PUT /groups/ID/ranking/2026-12 {"bowel_count":1,"gas_count":0}']));

  jest.setSystemTime(new Date('2027-02-01T12:00:00Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await waitFor(() =>
    expect(uploads().slice(1)).toEqual(['PUT /groups/ID/ranking/2027-01 {"bowel_count":2,"gas_count":0}']),
  );
});

test('an answer that comes after leaving all groups writes no counts back to the device', async () => {
  let answer;
  slowAnswer = new Promise((resolve) => (answer = resolve));
  await createGroup({ records: [stool('2026-12-15T09:00', 4)] });
  await press('Ranking');
  await press(/^Take part/, 'switch');
  await waitFor(() => expect(calls.join()).toContain('bowel_count'));
  await act(async () => leaveAllGroups(await storedDiary()));
  answer();
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(await AsyncStorage.getItem('groups.outbox.v1')).toBeNull();
});
