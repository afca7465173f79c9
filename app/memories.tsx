export { MemoriesScreen as default } from '@/screens/MemoriesScreen';
