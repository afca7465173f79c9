export { MontagePlaybackScreen as default } from '@/screens/MontagePlaybackScreen';
