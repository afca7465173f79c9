import { load as loadExif } from 'exifreader';

import type { PickedPhoto } from '@/domain/journal/unsavedPhoto';
import { parseExifTimestamp } from '@/domain/photo/exifDate';
import { createPickerService, type PickerService } from '@/services/picker.service';

import type { PhoneConditions } from './phoneConditions';
import { readBrowserFile } from './readBrowserFile';

async function addTakenTimestamp(photo: PickedPhoto): Promise<PickedPhoto> {
  try {
    const { bytes } = await readBrowserFile(photo.uri);
    const { DateTimeOriginal } = loadExif(bytes.buffer);
    return { ...photo, ...parseExifTimestamp(DateTimeOriginal?.description) };
  } catch {
    // The EXIF reader rejects a file that is not an image, which the decoder reports later.
    return photo;
  }
}

/** The real picker, plus what it lacks in a browser: a permission, a limit, EXIF data and a cache. */
export function createBrowserPicker(conditions: PhoneConditions): PickerService {
  const picker = createPickerService();

  async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
    const photos = await picker.pickPhotos(limit);
    const datedPhotos: PickedPhoto[] = [];
    // One at a time, because each is read whole.
    for (const photo of photos.slice(0, limit)) datedPhotos.push(await addTakenTimestamp(photo));
    // The benchmarks start here, because a phone's picker does the work above natively.
    performance.mark('photos-picked');
    return datedPhotos;
  }

  return {
    getAccess: async () => conditions.getState().photoAccess,
    requestAccess: async () => conditions.getState().photoAccess,
    pickPhoto: async () => (await pickPhotos(1))[0] ?? null,
    pickPhotos,
    getPendingPhotos: picker.getPendingPhotos,
    deleteCachedCopy: async (uri) => URL.revokeObjectURL(uri),
    clearCache: async () => undefined,
  };
}
