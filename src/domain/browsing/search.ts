import type { Entry } from '../journal/entry';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters that Unicode does not decompose, and the apostrophe that iOS keyboards type. */
const EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(EQUIVALENTS).join('')}]`, 'g');

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character] ?? character);
}

/** Returns the entries whose note holds every word of `query`, ignoring case and accents. */
export function searchEntries(entries: Entry[], query: string): Entry[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const note = normalizeText(entry.note);
    return words.every((word) => note.includes(word));
  });
}
