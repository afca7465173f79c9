import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

/** Longer than the interval within a double tap. */
const GUARD_DURATION_MS = 400;

interface DoubleTapGuardProps {
  /** Identifies the controls in `children`. */
  contentKey: string;
  children: ReactNode;
}

/** Absorbs the second tap of a double tap whose first tap replaced the controls in `children`. */
export function DoubleTapGuard({ contentKey, children }: DoubleTapGuardProps): ReactElement {
  const [enabledKey, setEnabledKey] = useState(contentKey);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledKey(contentKey), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <View className="shrink" pointerEvents={enabledKey === contentKey ? 'auto' : 'box-only'}>
      {children}
    </View>
  );
}
