import './theme/global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

// `RootLayout` hides the splash screen once the journal and the fonts have loaded.
void preventAutoHideAsync();

const routes = require.context('../app');

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
