import { useNavigationContainerRef } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';

/** The root error boundary. */
export function CrashScreen(): ReactElement {
  const navigationContainer = useNavigationContainerRef();
  const rootRoute = useRoute();

  // The boundary's `retry` keeps the navigation state, and so reopens a screen that a link opened.
  // A new root route mounts the layout again without that state.
  function resetToHome(): void {
    navigationContainer.resetRoot({ routes: [{ name: rootRoute.name }] });
  }

  return (
    <Screen>
      <ScrollContent>
        <StatusMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          description="Your saved entries are safe."
        >
          <Button label="Back to Home" onPress={resetToHome} />
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}
