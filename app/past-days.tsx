export { PastDaysScreen as default } from '@/screens/PastDaysScreen';
