import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';

interface SettingsGroupProps {
  children: ReactNode;
}

/** A card of `SettingsRow`s, separated by hairlines. */
export function SettingsGroup({ children }: SettingsGroupProps): ReactElement {
  // `toArray` drops the rows that a condition hides.
  const rows = Children.toArray(children);
  return (
    <Card>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <View className="ml-[52px] mr-4 h-px bg-border" />}
          {row}
        </>
      ))}
    </Card>
  );
}
