import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@/theme/tokens';

/** Wider than a phone in landscape and a tablet in portrait. */
const MIN_WIDE_WINDOW_WIDTH = 1000;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
    backgroundColor: colors.surface,
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 24,
    overflow: 'hidden',
    boxShadow: `0 0 0 6px ${colors.raised}`,
  },
});

interface PhoneFrameProps {
  controls: ReactNode;
  children: ReactNode;
}

/** On a wide window, shows the app at phone size beside `controls`. Otherwise only the app. */
export function PhoneFrame({ controls, children }: PhoneFrameProps): ReactElement {
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  return (
    <View style={isWide ? styles.page : styles.fill}>
      <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      {isWide && controls}
    </View>
  );
}
