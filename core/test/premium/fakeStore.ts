export const SKU = 'premium_monthly';
const DAY = 86_400_000;

const failure = (code) => Object.assign(new Error(code), { code });

/**
 * expo-iap over a store with one monthly product, built from the library's types and the stores' documented behaviour.
 * `launch()` gives the library as a new run of the app sees it; the rest is the store's side.
 */
export function fakeStore(platform, now) {
  let listeners = { updated: [], error: [] };
  let cached = null;

  const store = {
    online: true,
    /** What the user does on the payment sheet: 'pay', 'defer', 'payThenCrash' or an error code. */
    answer: 'pay',
    failsToFinish: false,
    calls: [],
    charges: 0,
    /** { state, boughtAt, expiresAt, renews, finished, graceUntil, onHold } */
    owned: null,

    pay() {
      store.charges++;
      store.owned = { state: 'purchased', boughtAt: now(), expiresAt: now() + 30 * DAY, renews: true, finished: false };
    },
    approve() {
      store.pay();
      announce();
    },
    renew: () => void (store.owned.expiresAt += 30 * DAY),
    launch,
  };

  function current() {
    const { owned } = store;
    if (!store.online) return cached;
    const isRefunded = platform === 'android' && owned && !owned.finished && now() > owned.boughtAt + 3 * DAY;
    if (isRefunded) store.owned = null;
    return (cached = store.owned && { ...store.owned });
  }

  const isEntitled = (owned) => owned.state === 'pending' || Math.max(owned.expiresAt, owned.graceUntil ?? 0) > now();

  const purchaseOf = (owned) => ({
    productId: SKU,
    purchaseState: owned.state,
    purchaseToken: 'token',
    isAutoRenewing: owned.renews,
    ...(platform === 'ios'
      ? {
          expirationDateIOS: owned.expiresAt,
          renewalInfoIOS: { willAutoRenew: owned.renews, gracePeriodExpirationDate: owned.graceUntil },
        }
      : { isAcknowledgedAndroid: owned.finished, isSuspendedAndroid: owned.onHold }),
  });

  const emit = (name, payload) => void Promise.resolve().then(() => listeners[name].forEach((hear) => hear(payload)));
  const announce = () => emit('updated', purchaseOf(current()));

  const offer = (offerTokenAndroid, ...prices) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: {
      pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice, billingPeriod: 'P1M' })),
    },
  });

  function launch() {
    listeners = { updated: [], error: [] };
    let connected = false;
    const calls = {
      async initConnection() {
        if (!connected && platform === 'ios' && current()?.finished === false) announce();
        return (connected = true);
      },
      async fetchProducts({ skus }) {
        if (!store.online) throw failure('network-error');
        const product =
          platform === 'ios'
            ? { id: SKU, displayPrice: '3,99 €' }
            : {
                id: SKU,
                displayPrice: 'Free',
                subscriptionOffers: [offer('intro', 'Free', '3,99 €'), offer('base', '3,99 €')],
              };
        return skus.includes(SKU) ? [product] : [];
      },
      // The outcome comes through the listeners, never the promise.
      async requestPurchase({ request }) {
        if (platform === 'android' && request.google.subscriptionOffers[0]?.offerToken !== 'base')
          throw failure('developer-error');
        if (store.answer === 'pay') store.approve();
        else if (store.answer === 'payThenCrash') store.pay();
        else if (store.answer !== 'defer') emit('error', failure(store.answer));
        else if (platform === 'ios') emit('error', failure('deferred-payment'));
        else {
          store.owned = { state: 'pending', renews: true, finished: false };
          announce();
        }
        return [];
      },
      async finishTransaction({ isConsumable }) {
        if (store.failsToFinish || !store.online) throw failure('network-error');
        if (isConsumable || store.owned.state !== 'purchased') throw failure('developer-error');
        store.owned.finished = true;
      },
      // On iOS this leaves out a subscriber in grace, and the next call marks them inactive.
      getAvailablePurchases: async () =>
        [current()]
          .filter((owned) => owned && (platform === 'ios' ? owned.expiresAt > now() : isEntitled(owned)))
          .map(purchaseOf),
      getActiveSubscriptions: async () =>
        [current()]
          .filter((owned) => owned && isEntitled(owned))
          .map((owned) => ({ ...purchaseOf(owned), isActive: owned.expiresAt > now() })),
      async restorePurchases() {
        if (!store.online) throw failure('network-error');
      },
      deepLinkToSubscriptions: async () => undefined,
    };
    const guarded = Object.entries(calls).map(([name, call]) => [
      name,
      async (argument) => {
        store.calls.push(name);
        if (!connected && name !== 'initConnection') throw failure('not-prepared');
        return call(argument);
      },
    ]);
    return {
      ...Object.fromEntries(guarded),
      purchaseUpdatedListener: (listener) => listeners.updated.push(listener),
      purchaseErrorListener: (listener) => listeners.error.push(listener),
    };
  }

  return store;
}
