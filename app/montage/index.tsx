export { MontageScreen as default } from '@/screens/MontageScreen';
