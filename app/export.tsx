export { EntryExportScreen as default } from '@/screens/EntryExportScreen';
