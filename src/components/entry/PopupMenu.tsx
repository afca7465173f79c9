import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useHiddenBackground } from '@/components/common/DialogBackground';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors, layout, radii } from '@/theme/tokens';

import { HEADER_HEIGHT_PT } from './photoLayout';

const MODAL_STYLE = { justifyContent: 'flex-start', alignItems: 'flex-end' } as const;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface PopupMenuProps {
  isVisible: boolean;
  items: MenuItem[];
  /** Called for a tap outside the menu and for Android's Back. */
  onDismiss: () => void;
}

/** Opens under the header's trailing button. */
export function PopupMenu({ isVisible, items, onDismiss }: PopupMenuProps): ReactElement {
  useHiddenBackground(isVisible);
  const insets = useSafeAreaInsets();
  const contentStyle = {
    marginTop: HEADER_HEIGHT_PT,
    marginRight: insets.right + layout.margin,
    marginLeft: layout.margin,
    borderRadius: radii.card,
  };

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close the menu"
        style={MODAL_STYLE}
        contentContainerStyle={contentStyle}
      >
        <Card className="min-w-56 py-1">
          {items.map(({ label, icon, onPress }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={label}
              className="min-h-12 flex-row items-center gap-3 px-4 active:bg-border"
              onPress={onPress}
            >
              <Icon name={icon} size={22} color={colors.secondary} />
              <AppText>{label}</AppText>
            </Pressable>
          ))}
        </Card>
      </Modal>
    </Portal>
  );
}
