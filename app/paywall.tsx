export { PaywallScreen as default } from '@/screens/PaywallScreen';
