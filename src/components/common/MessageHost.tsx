import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewport } from '@/hooks/useViewport';
import type { AppMessage } from '@/messages/flashMessages';
import { colors } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

function getIconProps(type: string | undefined): { name: IconName; color: string } {
  if (type === 'success') return { name: 'check-circle-outline', color: colors.level };
  if (type === 'danger') return { name: 'alert-circle-outline', color: colors.destructive };
  return { name: 'information-outline', color: colors.secondary };
}

function MessageCard({ message }: MessageComponentProps): ReactElement {
  // The library passes on every field that `showMessage` received.
  const { action, position } = message as AppMessage;
  // In landscape, the right half holds the controls. Settings, at the bottom, has one column.
  const isOnLeft = useViewport().isLandscape && position !== 'bottom';
  return (
    <Pressable
      accessible={false}
      className={`px-4 ${isOnLeft ? 'w-1/2' : 'w-full max-w-content self-center'}`}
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
        {action && (
          <View className="-my-2 -mr-2">
            <Button
              variant="accent"
              label={action.label}
              onPress={() => {
                hideMessage();
                action.onPress();
              }}
            />
          </View>
        )}
      </View>
    </Pressable>
  );
}

/** Displays flash messages below the header so that Back stays usable. */
export function MessageHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="box-none" className="absolute mb-4 mt-16" style={insets}>
      <FlashMessage position="top" animated={!useReducedMotion()} MessageComponent={MessageCard} />
    </View>
  );
}
