import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createAppContext } from '@/actions/context';
import { DialogBackground } from '@/components/common/DialogBackground';
import { MessageHost } from '@/components/common/MessageHost';
import { AppContextProvider } from '@/hooks/useAppContext';
import type { Services } from '@/services/services';
import { paperTheme } from '@/theme/paperTheme';
import { colors } from '@/theme/tokens';
import { useLaunch } from '@/useLaunch';

const ROOT_STYLE = { flex: 1, backgroundColor: colors.background };

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [context] = useState(() => createAppContext(services));
  useLaunch(context);

  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <AppContextProvider value={context}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <PaperProvider theme={paperTheme}>
              <DialogBackground>{children}</DialogBackground>
            </PaperProvider>
            <MessageHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </AppContextProvider>
    </GestureHandlerRootView>
  );
}
