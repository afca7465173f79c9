import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { Offer } from '@/domain/billing/offer';
import { colors } from '@/theme/tokens';

interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function OfferOption({
  offer: { name, priceLabel, caption, isUpgrade },
  isSelected,
  isDisabled,
  onSelect,
}: OfferOptionProps): ReactElement {
  const tone = isUpgrade ? 'foreground' : 'secondary';
  const unselectedColor = isUpgrade ? colors.secondary : colors.raised;
  const stateClasses = isSelected ? 'border-level bg-primaryContainer' : 'border-border bg-surface';

  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${priceLabel}, ${caption}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      className={`min-h-16 flex-row items-center gap-3 rounded-card border px-4 py-2 active:opacity-70 ${stateClasses}`}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.level : unselectedColor}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between">
        <View className="max-w-full">
          <AppText variant="bodyStrong" tone={tone}>
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
        <AppText variant="bodyStrong" tone={tone}>
          {priceLabel}
        </AppText>
      </View>
    </Pressable>
  );
}
