import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { Direction } from '@/domain/tilt/tilt';

/** Direction always has an icon as well as a colour. The names are MaterialCommunityIcons glyphs. */
export const directionIcons = {
  level: 'check',
  clockwise: 'rotate-right',
  counterclockwise: 'rotate-left',
} as const satisfies Record<Direction, string>;

/** Returns the icon's character, for drawing with the icon font outside React Native. */
export function getDirectionGlyph(direction: Direction): string {
  return String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[directionIcons[direction]]));
}
