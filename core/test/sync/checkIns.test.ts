import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankCheckIn } from '../../src/diary/records/checkIn';
import { nextStamp, supersedes } from '../../src/diary/store/version';
import { testDiary } from '../support/diary';
import { deviceOn, syncInOrder, versionsOf } from './support/device';
import { memoryCloud } from './support/memoryCloud';

const BLANK = blankCheckIn('2026-03-02');
const answersOn = async ({ diary }) => (await diary.read((reader) => reader.record('checkIn', BLANK.id))) ?? BLANK;

let time = Date.UTC(2026, 5, 1);

async function answer(device, change) {
  device.clock.now = time += 1000;
  await device.put({ ...(await answersOn(device)), ...change });
}

async function pair() {
  const cloud = memoryCloud();
  const devices = [await deviceOn(cloud), await deviceOn(cloud)];
  await syncInOrder(...devices);
  return devices;
}

async function expectOnBoth([phone, tablet], answers) {
  await syncInOrder(phone, tablet, phone, tablet);
  expect(await answersOn(phone)).toMatchObject(answers);
  expect(await tablet.versions()).toEqual(await phone.versions());
}

test('pain given on the phone and bloating given on the tablet both stay, and one taken back stays gone', async () => {
  const [phone, tablet] = await pair();
  await answer(phone, { pain: 6, note: 'cramps' });
  await answer(tablet, { bloating: 2 });
  await expectOnBoth([phone, tablet], { pain: 6, note: 'cramps', bloating: 2 });
  await answer(phone, { pain: null });
  await answer(tablet, { period: true });
  await expectOnBoth([tablet, phone], { pain: null, note: 'cramps', bloating: 2, period: true });
});

test('a check-in that was deleted and begun again does not get its old answers back', async () => {
  const [phone, tablet] = await pair();
  await answer(phone, { pain: 6 });
  await syncInOrder(phone, tablet);
  await phone.remove(BLANK.id);
  await answer(phone, { nausea: 1 });
  await expectOnBoth([phone, tablet], { pain: null, nausea: 1 });
});

/** One record as version 0.1 keeps it: an edit carries unknown fields along, and the later version wins whole. */
function olderApp() {
  let held;
  return {
    versions: async () => (held ? [held] : []),
    take: async ([version]) => void (version && (!held || supersedes(version, held)) && (held = version)),
    async answer(change) {
      const body = JSON.stringify({ ...BLANK, ...JSON.parse(held?.body ?? '{}'), ...change });
      held = { id: BLANK.id, type: 'checkIn', updatedAt: nextStamp((time += 1000), held), body };
    },
  };
}

async function thisApp() {
  const { diary, clock } = await testDiary();
  const device = { diary, clock, put: (draft) => diary.write((writer) => writer.put([draft])) };
  return {
    versions: () => versionsOf(diary),
    take: (versions) => diary.write((writer) => writer.merge(versions, { unsent: false })),
    answer: (change) => answer(device, change),
  };
}

const shown = async (app) => JSON.parse((await app.versions())[0]?.body ?? JSON.stringify(BLANK));

async function settle(apps) {
  for (let round = 0; round < 3; round++)
    for (const from of apps) for (const to of apps) await to.take(await from.versions());
  for (const app of apps) expect(await app.versions()).toEqual(await apps[0].versions());
  return shown(apps[0]);
}

test('an earlier answer from version 0.1 is kept, and what it takes back stays gone', async () => {
  const [older, newer] = [olderApp(), await thisApp()];
  await older.answer({ pain: 6 });
  await newer.answer({ bloating: 2 });
  expect(await settle([older, newer])).toMatchObject({ pain: 6, bloating: 2 });
  await older.answer({ bloating: null });
  expect(await settle([older, newer])).toMatchObject({ pain: 6, bloating: null });
});

const steps = fc.array(
  fc.record({
    device: fc.nat(2),
    from: fc.option(fc.nat(2), { freq: 2 }),
    question: fc.constantFrom('pain', 'bloating', 'nausea'),
    value: fc.constantFrom(null, 0, 1, 2),
  }),
  { minLength: 4, maxLength: 16, size: 'max' },
);

test.each([
  ['each question ends with its latest answer', thisApp],
  ['they agree with version 0.1 too', olderApp],
])('in whatever order three devices answer and hear of each other, %s', async (_, third) => {
  const check = fc.asyncProperty(steps, async (history) => {
    const apps = [await thisApp(), await thisApp(), await third()];
    const latest = {};
    for (const { device, from, question, value } of history) {
      if (from !== null) await apps[device].take(await apps[from].versions());
      else if ((await shown(apps[device]))[question] !== value) {
        await apps[device].answer({ [question]: value });
        latest[question] = value;
      }
    }
    const settled = await settle(apps);
    if (third === thisApp) expect(settled).toMatchObject(latest);
  });
  await fc.assert(check, { seed: 1, numRuns: 30 });
});
