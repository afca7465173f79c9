import { useFonts } from 'expo-font';
import { type CSSProperties, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontSources } from '@/theme/fonts';
import { colors } from '@/theme/tokens';

import { BrowserControls, type BrowserControlsProps } from './BrowserControls';
import { addStandInListener } from './standInEvents';

const FRAME_STYLE: CSSProperties = {
  flexShrink: 0,
  width: 390,
  height: '100%',
  maxHeight: 844,
  border: 'none',
  borderRadius: 24,
  boxShadow: `0 0 0 6px ${colors.raised}`,
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
    backgroundColor: colors.surface,
  },
});

/** Loads this address again in an iframe, so that the app's window is the size of a phone. */
export function PhoneFrame(): ReactElement {
  const [standIns, setStandIns] = useState<BrowserControlsProps | null>(null);
  useFonts(fontSources);
  useEffect(() => addStandInListener(setStandIns), []);

  return (
    <View style={styles.page}>
      <iframe title="Evenline" src={location.href} style={FRAME_STYLE} />
      {standIns && <BrowserControls {...standIns} />}
    </View>
  );
}
