import { describe, expect, test, vi } from 'vitest';
import { storedSubscription } from '../../src/premium/provider';
import { storeProvider } from '../../src/premium/storeProvider';
import { subscriptionAt } from '../../src/premium/subscription';
import { DAY_MS } from '../../src/time/moment';
import { testDiary } from '../support/diary';
import { fakeStore, SKU } from './fakeStore';

async function phone(platform) {
  const { diary, clock } = await testDiary();
  const now = () => clock.now;
  const store = fakeStore(platform, now);
  const launch = () =>
    storeProvider({
      billing: store.launch(),
      store: platform,
      sku: SKU,
      diary,
      now,
      isOnline: async () => store.online,
    });
  const stored = storedSubscription(diary, 'store').read;
  const status = async () => subscriptionAt(await stored(), now()).status;
  return {
    diary,
    store,
    launch,
    stored,
    status,
    now,
    /** Opens the app after some days, and tells how things then stand. */
    async after(days) {
      clock.now += days * DAY_MS;
      await launch().refresh();
      return status();
    },
  };
}

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 5 });

describe.each(['ios', 'android'])('on %s', (platform) => {
  test('nothing is asked of the store until it is used, and looking at the price stores nothing', async () => {
    const { store, launch, stored } = await phone(platform);
    const provider = launch();
    expect(store.calls).toEqual([]);
    await provider.refresh();
    expect(await provider.price()).toBe('3,99 €');
    expect(await stored()).toBeNull();
  });

  test('a purchase grants premium and is acknowledged', async () => {
    const { store, launch, status, after } = await phone(platform);
    expect(await launch().purchase()).toBe('subscribed');
    expect(await status()).toBe('active');
    expect(store.owned.finished).toBe(true);
    expect(await after(4)).toBe('active');
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['network-error', 'unreachable'],
    ['billing-unavailable', 'notAllowed'],
    ['purchase-error', 'failed'],
  ])('%s grants nothing, and the next attempt works', async (code, outcome) => {
    const { store, launch, status } = await phone(platform);
    const provider = launch();
    store.answer = code;
    expect(await provider.purchase()).toBe(outcome);
    expect(await status()).toBe('none');
    store.answer = 'pay';
    expect(await provider.purchase()).toBe('subscribed');
  });

  test('a pending purchase grants and finishes nothing until it is paid', async () => {
    const { store, launch, status, after } = await phone(platform);
    store.answer = 'defer';
    expect(await launch().purchase()).toBe('pending');
    expect(await after(0.5)).toBe('pending');
    expect(store.calls).not.toContain('finishTransaction');
    store.approve();
    await eventually(() => expect(store.owned.finished).toBe(true));
    expect(await status()).toBe('active');
  });

  test('a pending purchase that is never paid stops being shown', async () => {
    const { store, launch, after } = await phone(platform);
    store.answer = 'defer';
    await launch().purchase();
    store.owned = null;
    expect(await after(2)).toBe('none');
  });

  test('a purchase paid as the app died is granted and acknowledged at the next launch', async () => {
    const { store, launch, stored, after } = await phone(platform);
    store.answer = 'payThenCrash';
    void launch().purchase();
    await eventually(() => expect(store.charges).toBe(1));
    expect(await stored()).not.toBeNull();
    expect(await after(1)).toBe('active');
    await eventually(() => expect(store.owned.finished).toBe(true));
  });

  test('an acknowledgement that failed is made good before the store refunds', async () => {
    const { store, launch, after } = await phone(platform);
    store.failsToFinish = true;
    expect(await launch().purchase()).toBe('subscribed');
    store.failsToFinish = false;
    await after(1);
    await eventually(() => expect(store.owned.finished).toBe(true));
    expect(await after(5)).toBe('active');
  });

  test('Restore finds a subscription bought on another phone, and says so when there is none', async () => {
    const { store, launch, status } = await phone(platform);
    expect(await launch().restore()).toBe('nothingFound');
    store.pay();
    expect(await launch().restore()).toBe('subscribed');
    expect(await status()).toBe('active');
  });

  test('a subscriber is not charged a second time, nor asked for a password unprompted', async () => {
    const { store, launch } = await phone(platform);
    store.pay();
    expect(await launch().purchase()).toBe('subscribed');
    expect(store.charges).toBe(1);
    expect(store.calls).not.toContain('restorePurchases');
  });

  test('renewals keep premium, and a cancelled subscription runs to its end', async () => {
    const { store, launch, stored, after } = await phone(platform);
    await launch().purchase();
    store.renew();
    expect(await after(45)).toBe('active');
    store.owned.renews = false;
    expect(await after(10)).toBe('active');
    expect(await stored()).toMatchObject({ renews: false });
    expect(await after(6)).toBe('lapsed');
  });

  test('premium holds through the grace period, and ends after it', async () => {
    const { store, launch, now, after } = await phone(platform);
    await launch().purchase();
    store.owned.graceUntil = now() + 46 * DAY_MS;
    expect(await after(40)).toBe(platform === 'ios' ? 'grace' : 'active');
    expect(await after(7)).toBe('lapsed');
  });

  test('a refund ends premium at the next launch', async () => {
    const { store, launch, after } = await phone(platform);
    await launch().purchase();
    store.owned = null;
    expect(await after(1)).toBe('lapsed');
  });

  test('offline, premium holds over a renewal date but not for ever, and returns with the network', async () => {
    const { store, launch, after } = await phone(platform);
    await launch().purchase();
    store.online = false;
    store.renew();
    expect(await after(33)).toBe('active');
    expect(await launch().restore()).toBe('unreachable');
    expect(await after(20)).toBe('lapsed');
    store.online = true;
    expect(await after(0)).toBe('active');
  });

  test('without a network there is no price and no purchase', async () => {
    const { store, launch } = await phone(platform);
    store.online = false;
    await expect(launch().price()).rejects.toThrow();
    expect(await launch().purchase()).toBe('unreachable');
  });

  test('Delete all keeps the subscription', async () => {
    const { diary, launch, status } = await phone(platform);
    await launch().purchase();
    await diary.write((writer) => writer.wipe());
    expect(await status()).toBe('active');
  });
});

test('a Google Play account on hold has no premium', async () => {
  const { store, launch, after } = await phone('android');
  await launch().purchase();
  store.owned.onHold = true;
  expect(await after(1)).toBe('lapsed');
});

test('an expired purchase that Apple replays is finished and grants nothing', async () => {
  const { store, after } = await phone('ios');
  store.pay();
  expect(await after(31)).toBe('none');
  await eventually(() => expect(store.owned.finished).toBe(true));
});
