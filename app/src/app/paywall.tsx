export { PaywallScreen as default } from '@/features/premium/PaywallScreen';
