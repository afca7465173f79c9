import type { Direction } from '@/domain/tilt';

/** Direction always has an icon as well as a colour. The names are MaterialCommunityIcons glyphs. */
export const directionIcons = {
  level: 'check',
  clockwise: 'rotate-right',
  counterclockwise: 'rotate-left',
} as const satisfies Record<Direction, string>;
