import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { StatusMessage } from '@/components/common/StatusMessage';

/** The root error boundary. `retry` mounts the navigator again. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ScrollContent>
        <StatusMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          description="Your saved entries are safe."
        >
          <Button label="Back to Home" onPress={retry} />
        </StatusMessage>
      </ScrollContent>
    </Screen>
  );
}
