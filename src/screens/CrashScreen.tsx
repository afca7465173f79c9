import { type ErrorBoundaryProps, useNavigationContainerRef } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { type ReactElement, useEffect } from 'react';

import { logError } from '@/actions/errorLog';
import { Button } from '@/components/common/Button';
import { ErrorLayout } from '@/components/recovery/ErrorLayout';
import { RecoveryOptions } from '@/components/recovery/RecoveryOptions';
import { useAppContext } from '@/hooks/useAppContext';

/** The root error boundary. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  const context = useAppContext();
  const navigationContainer = useNavigationContainerRef();
  const rootRoute = useRoute();

  useEffect(() => logError(context, 'render', error), [context, error]);

  // The boundary's `retry` keeps the navigation state, and so reopens a screen that a link opened.
  // A new root route mounts the layout again without that state.
  function resetToHome(): void {
    navigationContainer.resetRoot({ routes: [{ name: rootRoute.name }] });
  }

  return (
    <ErrorLayout
      icon="alert-circle-outline"
      title="Something went wrong"
      description="Your saved entries are safe. If this keeps happening, export a backup and contact support."
      primaryButton={<Button label="Back to Home" onPress={resetToHome} />}
    >
      <RecoveryOptions onImported={resetToHome} />
    </ErrorLayout>
  );
}
