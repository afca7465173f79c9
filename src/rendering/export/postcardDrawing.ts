import { Skia, type SkImage } from '@shopify/react-native-skia';

import { formatFullDate } from '@/domain/calendar/dateFormat';
import { isRightToLeft } from '@/domain/export/textDirection';
import type { Entry } from '@/domain/journal/entry';
import { formatDegreesAndDirection } from '@/domain/tilt/tilt';
import { postcardColors } from '@/theme/tokens';

import type { LayOutText } from '../textBlock';
import { type Drawing, drawPhoto } from './drawing';

/** Lengths are in pixels. 2400 px prints 20 cm wide at 300 dpi. */
const CARD_WIDTH = 2400;
const MARGIN = 96;
const CONTENT_WIDTH = CARD_WIDTH - 2 * MARGIN;
const TEXT_GAP = 64;
const NOTE_STYLE = { fontSize: 88, lineHeight: 128, color: postcardColors.ink };
const CAPTION_STYLE = { fontSize: 72, lineHeight: 96, color: postcardColors.caption };

function formatTiltCaption({ angleDeg, direction }: Entry): string {
  return direction === 'level' ? 'Level' : formatDegreesAndDirection(angleDeg);
}

/** The photo on paper, above the note, the date and the tilt. */
export async function createPostcardDrawing(
  photo: SkImage,
  entry: Entry,
  layOutText: LayOutText,
): Promise<Drawing> {
  const blockStyle = { width: CONTENT_WIDTH, align: 'start', isRightToLeft: false } as const;
  const noteStyle = { ...blockStyle, ...NOTE_STYLE, isRightToLeft: isRightToLeft(entry.note) };
  const captionStyle = { ...blockStyle, ...CAPTION_STYLE };
  const [note, date, tilt] = await Promise.all([
    entry.note === '' ? null : layOutText(entry.note, noteStyle),
    layOutText(formatFullDate(entry.entryDate), captionStyle),
    layOutText(formatTiltCaption(entry), { ...captionStyle, align: 'end' }),
  ]);
  const photoScale = CONTENT_WIDTH / photo.width();
  const noteY = MARGIN + Math.round(photo.height() * photoScale) + MARGIN;
  const captionY = note ? noteY + note.height + TEXT_GAP : noteY;

  return {
    size: { width: CARD_WIDTH, height: Math.round(captionY + date.height + MARGIN) },
    draw(canvas) {
      canvas.drawColor(Skia.Color(postcardColors.paper));
      note?.paint(canvas, MARGIN, noteY);
      date.paint(canvas, MARGIN, captionY);
      tilt.paint(canvas, MARGIN, captionY);
      canvas.translate(MARGIN, MARGIN);
      canvas.scale(photoScale, photoScale);
      drawPhoto(canvas, photo);
    },
  };
}
