import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import type { Direction } from '@/domain/tilt/tilt';
import { directionIcons } from '@/theme/directionIcons';
import { colors } from '@/theme/tokens';

interface DirectionIconProps {
  direction: Direction;
  size: number;
}

export function DirectionIcon({ direction, size }: DirectionIconProps): ReactElement {
  return <Icon name={directionIcons[direction]} size={size} color={colors[direction]} />;
}
