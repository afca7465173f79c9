import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { colors, fontFamilies, radii, typeScale } from '@/theme/tokens';

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { ...typeScale.caption, fontFamily: fontFamilies.regular, color: colors.secondary },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.border,
  },
  selectedOption: { backgroundColor: colors.primary },
  label: { ...typeScale.caption, fontFamily: fontFamilies.medium, color: colors.foreground },
});

interface OptionGroupProps<Option> {
  title: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => void;
}

export function OptionGroup<Option extends string>({
  title,
  options,
  selectedOption,
  onSelect,
}: OptionGroupProps<Option>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {options.map((option) => (
          <Pressable
            key={option}
            role="button"
            style={[styles.option, option === selectedOption && styles.selectedOption]}
            onPress={() => onSelect(option)}
          >
            <Text style={styles.label}>{option}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
