import { formatCount } from '@/utils/plural';

import { formatMonthAndYear, formatShortMonth } from '../calendar/dateFormat';
import { getEntryMonth, getEntryYear } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import type { Size } from '../photo/photoSize';
import { type Caption, composeStrip, type Composition, type Strip } from './composition';
import { listMonthDays, type MontagePeriod, selectDailyEntries } from './days';
import { getViewPeriod } from './navigation';
import { layOutEntries, layOutSlices } from './slices';

export const MONTAGE_FORMATS = ['poster', 'panorama', 'wallpaper'] as const;
export type MontageFormat = (typeof MONTAGE_FORMATS)[number];

export const MONTAGE_SIZES: Record<MontageFormat, Size> = {
  poster: { width: 3000, height: 4000 },
  panorama: { width: 3840, height: 1280 },
  wallpaper: { width: 1440, height: 3120 },
};

/** What an export shows. A poster shows the whole year of `month`. */
export interface ExportSubject {
  entries: Entry[];
  month: string;
  today: string;
}

/** In pixels of the full-size poster. */
const POSTER = {
  margin: 200,
  titleY: 300,
  labelWidth: 170,
  rowsTop: 500,
  rowsHeight: 3264,
  rowGap: 28,
  footerY: 3850,
};

export function getExportPeriod(format: MontageFormat, month: string): MontagePeriod {
  return getViewPeriod(format === 'poster' ? 'year' : 'month', month);
}

function composePoster({ entries, month, today }: ExportSubject, size: Size): Composition {
  const toPixels = (length: number): number =>
    Math.round((length * size.width) / MONTAGE_SIZES.poster.width);
  const left = toPixels(POSTER.margin);
  const right = size.width - left;
  const createCaption = (text: string, centerY: number, fontSize: number): Caption => ({
    text,
    x: left,
    width: right - left,
    centerY: toPixels(centerY),
    align: 'start',
    fontSize: toPixels(fontSize),
    tone: 'secondary',
  });

  const year = getEntryYear(month);
  const dailyEntries = selectDailyEntries(entries, String(year));
  // Months without an entry give their height to the others.
  const months = [...new Set(dailyEntries.map(({ entryDate }) => getEntryMonth(entryDate)))];
  const rowPitch = POSTER.rowsHeight / months.length;
  const rowHeight = rowPitch - POSTER.rowGap;
  const rows = months.map((rowMonth, index) => {
    const top = POSTER.rowsTop + index * rowPitch;
    const x = toPixels(POSTER.margin + POSTER.labelWidth);
    const strip: Strip = {
      frame: { x, y: toPixels(top), width: right - x, height: toPixels(rowHeight) },
      slices: layOutSlices(listMonthDays(entries, rowMonth, today)),
      cornerRadius: toPixels(16),
      lineWidth: Math.max(1, toPixels(4)),
    };
    const label = createCaption(formatShortMonth(rowMonth), top + rowHeight / 2, 52);
    return { strip, label };
  });
  const subtitle = `${formatCount(dailyEntries.length, 'day')}, one horizon`;

  return {
    size,
    strips: rows.map(({ strip }) => strip),
    captions: [
      { ...createCaption(String(year), POSTER.titleY, 220), tone: 'foreground' },
      { ...createCaption(subtitle, POSTER.titleY + 54, 72), align: 'end' },
      ...rows.map(({ label }) => label),
      { ...createCaption('Evenline', POSTER.footerY, 48), align: 'end' },
    ],
  };
}

/** Leaves out missed days, which nobody can fill in a shared image. */
function composeMonth({ entries, month }: ExportSubject, size: Size): Composition {
  return composeStrip(layOutEntries(selectDailyEntries(entries, month)), size, 1);
}

function composePanorama(subject: ExportSubject, size: Size): Composition {
  const fontSize = size.height / 30;
  const margin = 1.25 * fontSize;
  const caption: Caption = {
    text: `${formatMonthAndYear(subject.month)} · Evenline`,
    x: margin,
    width: size.width - 2 * margin,
    centerY: size.height - margin,
    align: 'start',
    fontSize,
    tone: 'foreground',
    scrim: {
      x: -size.width,
      y: size.height - 2.5 * margin,
      width: 3 * size.width,
      height: 4 * margin,
    },
  };
  return { ...composeMonth(subject, size), captions: [caption] };
}

const COMPOSERS = { poster: composePoster, panorama: composePanorama, wallpaper: composeMonth };

/** `size` has the format's aspect ratio, and is smaller for the image on screen. */
export function composeExport(
  format: MontageFormat,
  subject: ExportSubject,
  size: Size = MONTAGE_SIZES[format],
): Composition {
  return COMPOSERS[format](subject, size);
}
