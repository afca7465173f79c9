export { DateDialog } from '@/components/date/DateDialog';
