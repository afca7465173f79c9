export { EntryScreen as default } from '@/screens/EntryScreen';
