/** The letters of Hebrew, Arabic and the scripts between them, with their presentation forms. */
const RIGHT_TO_LEFT_LETTERS = '\u05D0-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC';
/** Latin to Armenian, the Indic scripts to Greek Extended, and kana to Hangul. */
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\u00C0-\u02B8\u0370-\u058F\u0900-\u1FFF\u3040-\uD7FF';

const RIGHT_TO_LEFT_PATTERN = new RegExp(`^[^${LEFT_TO_RIGHT_LETTERS}]*[${RIGHT_TO_LEFT_LETTERS}]`);

/** The first letter of `text` decides, as it does in the phone's own text fields. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}
