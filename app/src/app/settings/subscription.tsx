export { SubscriptionScreen as default } from '@/features/premium/SubscriptionScreen';
