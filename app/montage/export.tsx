export { MontageExportScreen as default } from '@/screens/MontageExportScreen';
