export { TermsOfUseScreen as default } from '@/screens/LegalScreen';
