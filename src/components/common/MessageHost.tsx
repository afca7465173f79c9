import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const MESSAGE_DURATION_MS = 4000;

function getIconProps(type: string | undefined): { name: IconName; color: string } {
  if (type === 'success') return { name: 'check-circle-outline', color: colors.level };
  if (type === 'danger') return { name: 'alert-circle-outline', color: colors.destructive };
  return { name: 'information-outline', color: colors.secondary };
}

function MessageCard({ message }: MessageComponentProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      className="w-full max-w-content self-center px-4"
      onPress={() => hideMessage()}
    >
      <View
        role="alert"
        className="flex-row items-center gap-3 rounded-control border border-outline bg-border px-4 py-3"
      >
        <Icon {...getIconProps(message.type)} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{message.message}</AppText>
          {message.description !== undefined && (
            <AppText variant="caption" tone="secondary">
              {message.description}
            </AppText>
          )}
        </View>
      </View>
    </Pressable>
  );
}

/** Displays flash messages below the header so that Back stays usable. */
export function MessageHost(): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="absolute bottom-0 mt-16" style={{ top, left, right }}>
      <FlashMessage
        position="top"
        duration={MESSAGE_DURATION_MS}
        animated={!useReducedMotion()}
        MessageComponent={MessageCard}
      />
    </View>
  );
}
