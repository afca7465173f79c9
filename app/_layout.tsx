export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/RootLayout';

// Puts Home beneath a screen that a link opens, so that Back leads there.
export const unstable_settings = { anchor: 'index' };
