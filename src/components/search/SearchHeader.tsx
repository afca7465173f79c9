import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { useGoBack } from '@/hooks/useGoBack';
import { colors, layout, radii } from '@/theme/tokens';

const FIELD_STYLE = {
  flex: 1,
  height: layout.touchTarget,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.border,
};
const INPUT_STYLE = { minHeight: 0, paddingVertical: 0, paddingLeft: 0, color: colors.foreground };
/** The field has a fixed height. */
const MAX_FONT_SCALE = 1.5;

interface SearchHeaderProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchHeader({ text, onChange }: SearchHeaderProps): ReactElement {
  return (
    <View className="min-h-16 w-full max-w-content flex-row items-center gap-1 self-center pl-4 pr-1">
      <Searchbar
        autoFocus
        autoCorrect={false}
        placeholder="Notes or dates"
        placeholderTextColor={colors.secondary}
        accessibilityLabel="Search notes and dates"
        clearAccessibilityLabel="Clear search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChange}
        style={FIELD_STYLE}
        inputStyle={INPUT_STYLE}
      />
      <Button variant="text" label="Cancel" onPress={useGoBack()} />
    </View>
  );
}
