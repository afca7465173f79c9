export { DateRangeScreen as default } from '@/screens/DateRangeScreen';
