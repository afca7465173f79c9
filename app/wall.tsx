export { WallScreen as default } from '@/screens/WallScreen';
