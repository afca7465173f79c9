import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { colors, layout, radii } from '@/theme/tokens';

const FIELD_STYLE = {
  flex: 1,
  height: layout.touchTarget,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.border,
};
const INPUT_STYLE = { minHeight: 0, paddingVertical: 0, paddingLeft: 0 };

interface SearchHeaderProps {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
}

export function SearchHeader({ query, onChange, onClose }: SearchHeaderProps): ReactElement {
  // Android's Back closes the search before it leaves the screen.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <View className="min-h-16 flex-row items-center gap-1 pl-4 pr-1">
      <Searchbar
        autoFocus
        autoCorrect={false}
        placeholder="Search notes"
        accessibilityLabel="Search notes"
        clearAccessibilityLabel="Clear search"
        value={query}
        onChangeText={onChange}
        style={FIELD_STYLE}
        inputStyle={INPUT_STYLE}
      />
      <Button variant="text" label="Cancel" onPress={onClose} />
    </View>
  );
}
