import pLimit from 'p-limit';
import type { Diary } from '../diary/store/diary';
import type { Billing, Purchase } from './billing';
import { storedSubscription, type EntitlementProvider, type Outcome } from './provider';
import { appleStanding, googleStanding, withoutSubscription } from './standing';
import { premiumUntil, type Subscription } from './subscription';

export interface StoreSetup<P extends Purchase> {
  billing: Billing<P>;
  store: 'ios' | 'android';
  sku: string;
  packageName?: string;
  diary: Diary;
  now: () => number;
  isOnline: () => Promise<boolean>;
}

const OUTCOME_OF_CODE: Partial<Record<string, Outcome>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'network-error': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-timeout': 'unreachable',
  'init-connection': 'unreachable',
  'billing-unavailable': 'notAllowed',
  'iap-not-available': 'notAllowed',
};

const codeOf = (error: unknown) => (error as { code?: string } | null)?.code ?? '';
const outcomeOf = (error: unknown): Outcome => OUTCOME_OF_CODE[codeOf(error)] ?? 'failed';
const isPaid = (subscription: Subscription | null) => subscription !== null && 'premiumUntil' in subscription;

/** The App Store or Google Play. Making one contacts neither. */
export function storeProvider<P extends Purchase>(setup: StoreSetup<P>): EntitlementProvider {
  const { billing, store, sku, now } = setup;
  const stored = storedSubscription(setup.diary, 'store');
  // An answer that was asked for before a purchase must not be stored after it.
  const inTurn = pLimit(1);
  let listening = false;
  let settlePurchase: ((outcome: Outcome) => void) | undefined;

  /** Cheap when connected already, and Google Play drops its connection at will. */
  async function connect(): Promise<void> {
    // First, since Apple replays unfinished purchases on connecting.
    if (!listening) {
      billing.purchaseUpdatedListener((purchase) => purchase.productId === sku && settle(() => received(purchase)));
      billing.purchaseErrorListener((error) => settle(() => refused(error)));
      listening = true;
    }
    if (!(await billing.initConnection())) throw Object.assign(new Error('No billing'), { code: 'iap-not-available' });
  }

  function settle(work: () => Promise<Outcome>): void {
    const waiting = settlePurchase;
    void inTurn(work)
      .catch(outcomeOf)
      .then((outcome) => waiting?.(outcome));
  }

  /** A failure is made good later: Apple replays the purchase, and `check` finds it on Google Play. */
  const acknowledge = (purchase: P) => billing.finishTransaction({ purchase, isConsumable: false }).catch(() => {});

  async function received(purchase: P): Promise<Outcome> {
    if (purchase.purchaseState === 'pending') return awaitPayment();
    if (purchase.purchaseState !== 'purchased') return check();
    const standing = (store === 'ios' ? appleStanding : googleStanding)(purchase, now());
    if (standing) await stored.write(standing);
    await acknowledge(purchase);
    return standing ? 'subscribed' : check();
  }

  async function refused(error: unknown): Promise<Outcome> {
    if (codeOf(error) === 'already-owned') return check();
    return outcomeOf(error) === 'pending' ? awaitPayment() : outcomeOf(error);
  }

  async function awaitPayment(): Promise<Outcome> {
    if (premiumUntil(await stored.read(), now()) === null) await stored.write({ status: 'pending', since: now() });
    return 'pending';
  }

  async function check(): Promise<Outcome> {
    const purchases = store === 'ios' ? [] : (await billing.getAvailablePurchases()).filter((p) => p.productId === sku);
    const standings =
      store === 'ios'
        ? (await billing.getActiveSubscriptions([sku])).map((dates) => appleStanding(dates, now()))
        : purchases.map((purchase) => googleStanding(purchase, now()));
    const standing = standings.find(isPaid) ?? standings.find(Boolean);
    if (standing) {
      await stored.write(standing);
      // Google Play refunds a purchase that is not acknowledged within three days.
      for (const purchase of purchases)
        if (purchase.purchaseState === 'purchased' && !purchase.isAcknowledgedAndroid) await acknowledge(purchase);
      return isPaid(standing) ? 'subscribed' : 'pending';
    }
    // Offline, the stores answer from a cache that knows of no renewal.
    if (!(await setup.isOnline())) return 'unreachable';
    const previous = await stored.read();
    if (previous) await stored.write(withoutSubscription(previous, store, now()));
    return 'nothingFound';
  }

  async function monthlyPlan(): Promise<{ price: string; offerToken?: string | null }> {
    await connect();
    const [product] = (await billing.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
    if (product && store === 'ios') return { price: product.displayPrice };
    // The base plan has one phase, so the price on the paywall is the price that is billed.
    for (const { offerTokenAndroid, pricingPhasesAndroid } of product?.subscriptionOffers ?? []) {
      const [phase, ...later] = pricingPhasesAndroid?.pricingPhaseList ?? [];
      if (phase?.billingPeriod === 'P1M' && !later.length)
        return { price: phase.formattedPrice, offerToken: offerTokenAndroid };
    }
    throw new Error('The store has no monthly plan for this product');
  }

  async function purchase(): Promise<Outcome> {
    const { offerToken } = await monthlyPlan();
    if ((await inTurn(check).catch(outcomeOf)) === 'subscribed') return 'subscribed';
    // From now on each launch asks the store, so a purchase is found even if the app dies in the middle of it.
    if (!(await stored.read())) await stored.write({ status: 'none' });
    return new Promise((resolve) => {
      settlePurchase = resolve;
      const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
      billing
        .requestPurchase({ type: 'subs', request: { apple: { sku }, google } })
        .catch((error: unknown) => settle(() => refused(error)));
    });
  }

  return {
    price: async () => (await monthlyPlan()).price,
    refresh: () =>
      connect()
        .then(() => inTurn(check))
        .then(
          () => undefined,
          () => undefined,
        ),
    purchase: () => purchase().catch(outcomeOf),
    restore: () =>
      connect()
        .then(() => billing.restorePurchases())
        .then(() => inTurn(check))
        .catch(outcomeOf),
    async manage() {
      await connect();
      await billing.deepLinkToSubscriptions({ skuAndroid: sku, packageNameAndroid: setup.packageName });
    },
  };
}
