/** The part of expo-iap that is used. The app passes the library itself, so the compiler checks the two agree. */
export interface Billing<P extends Purchase = Purchase> {
  initConnection(): Promise<boolean>;
  purchaseUpdatedListener(listener: (purchase: P) => void): unknown;
  purchaseErrorListener(listener: (error: { code?: string }) => void): unknown;
  fetchProducts(request: { skus: string[]; type: 'subs' }): Promise<Product[] | null>;
  requestPurchase: (request: {
    type: 'subs';
    request: {
      apple: { sku: string };
      google: { skus: string[]; subscriptionOffers: { sku: string; offerToken: string }[] };
    };
  }) => Promise<unknown>;
  finishTransaction: (request: { purchase: P; isConsumable: false }) => Promise<void>;
  getAvailablePurchases(): Promise<P[]>;
  getActiveSubscriptions(skus: string[]): Promise<ActiveSubscription[]>;
  restorePurchases(): Promise<void>;
  deepLinkToSubscriptions(options: { skuAndroid: string; packageNameAndroid?: string }): Promise<void>;
}

export interface Product {
  id: string;
  displayPrice: string;
  subscriptionOffers?:
    | {
        offerTokenAndroid?: string | null;
        pricingPhasesAndroid?: { pricingPhaseList: { formattedPrice: string; billingPeriod: string }[] } | null;
      }[]
    | null;
}

export interface AppleDates {
  expirationDateIOS?: number | null;
  revocationDateIOS?: number | null;
  renewalInfoIOS?: { willAutoRenew: boolean; gracePeriodExpirationDate?: number | null } | null;
}

export interface ActiveSubscription extends AppleDates {
  productId: string;
  isActive: boolean;
}

export interface Purchase extends AppleDates {
  productId: string;
  purchaseState: 'pending' | 'purchased' | 'unknown';
  isAutoRenewing: boolean;
  isAcknowledgedAndroid?: boolean | null;
  isSuspendedAndroid?: boolean | null;
}
