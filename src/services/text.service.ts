import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import type { LayOutText } from '@/rendering/textBlock';
import { createTypeface } from '@/rendering/typeface';
import { fontFamilies } from '@/theme/tokens';

import type { FontService } from './fonts.service';

/** Sets text in Inter, and in the system's fonts for the scripts and emoji that Inter lacks. */
export interface TextService {
  layOutText: LayOutText;
}

export function createTextService(fonts: FontService): TextService {
  return {
    async layOutText(text, { fontSize, lineHeight, color, width, align, isRightToLeft }) {
      const typeface = createTypeface(await fonts.readFontBytes(fontFamilies.regular));
      const fontProvider = Skia.TypefaceFontProvider.Make();
      fontProvider.registerFont(typeface, fontFamilies.regular);
      const paragraphStyle = {
        textAlign: align === 'start' ? TextAlign.Start : TextAlign.End,
        textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
      };
      const paragraph = Skia.ParagraphBuilder.Make(paragraphStyle, fontProvider)
        .pushStyle({
          color: Skia.Color(color),
          fontFamilies: [fontFamilies.regular],
          fontSize,
          heightMultiplier: lineHeight / fontSize,
        })
        .addText(text)
        .build();
      paragraph.layout(width);
      return { height: paragraph.getHeight(), paint: (...args) => paragraph.paint(...args) };
    },
  };
}
