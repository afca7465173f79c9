const REMOVED = '[removed]';

/** A function or property name that a JavaScript or Expo error quotes. It is not user input. */
const QUOTED_IDENTIFIER = /\b(function|method|property|reading) '([\w$.]+)'/gi;

/**
 * From the first quotation mark to the end, because quoted text can contain further marks and line
 * breaks. iOS uses the marks of the user's language. A mark inside a word is an apostrophe.
 */
const QUOTATION = /(?:["`“”„«»‹›「『״]|(?<!\w)['‘’‚])[^]*/;

/** A URI or an absolute path, to the end of its line, because it can contain spaces. */
const LOCATION = /(?:[a-z][\w+.-]*:\/\/|(?<![\w.])\/(?=\S)).*/gi;

/** A line up to its last photo or archive extension, because a name can contain any character. */
const FILE_NAME = /.*\.(?:zip|jpe?g|hei[cf]|png|dng|webp|gif|avif|tiff?|bmp)\b/gi;

/** The app names its own images by UUID. */
const OWN_IMAGE_NAME = /\b([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.jpg\b/g;

const ERRNO_CODE = /\bE(?:ACCES|EXIST|IO|MFILE|NOENT|NOMEM|NOSPC|PERM|ROFS)\b/;

/** Removes every part of `message` that can contain a note, a picked file's name or a URI. */
export function scrubMessage(message: string): string {
  const scrubbedMessage = message
    .replace(QUOTED_IDENTIFIER, '$1 $2')
    .replace(OWN_IMAGE_NAME, '$1')
    .replace(QUOTATION, REMOVED)
    .replace(LOCATION, REMOVED)
    .replace(FILE_NAME, REMOVED)
    .replace(/\s+/g, ' ')
    .trim();
  // Android puts the code after the path.
  const [errnoCode] = ERRNO_CODE.exec(message) ?? [];
  if (!errnoCode || scrubbedMessage.includes(errnoCode)) return scrubbedMessage;
  return `${scrubbedMessage} ${errnoCode}`;
}
