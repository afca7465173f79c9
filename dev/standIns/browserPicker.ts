import { load as loadExif } from 'exifreader';

import { parseExifDate } from '@/domain/photo/exifDate';
import { createPickerService, type PickerService } from '@/services/picker.service';

import type { PhoneConditions } from '../browser/phoneConditions';

async function readTakenDate(uri: string): Promise<string | null> {
  const response = await fetch(uri);
  return parseExifDate(loadExif(await response.arrayBuffer()).DateTimeOriginal?.description);
}

/** The real picker, plus what it lacks in a browser: a permission, EXIF data and a cache. */
export function createBrowserPicker(conditions: PhoneConditions): PickerService {
  const picker = createPickerService();
  return {
    getAccess: async () => conditions.getState().photoAccess,
    requestAccess: async () => conditions.getState().photoAccess,
    async pickPhoto() {
      const photo = await picker.pickPhoto();
      // The EXIF reader rejects a file that is not an image, which the decoder reports later.
      return photo && { ...photo, takenDate: await readTakenDate(photo.uri).catch(() => null) };
    },
    getPendingPhoto: picker.getPendingPhoto,
    deleteCachedCopy: async (uri) => URL.revokeObjectURL(uri),
    clearCache: async () => undefined,
  };
}
