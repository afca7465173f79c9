export { PrivacyPolicyScreen as default } from '@/screens/LegalScreen';
