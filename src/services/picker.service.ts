import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { getFileName, PICKER_DIRECTORY } from '@/domain/journal/storagePaths';
import type { PickedPhoto } from '@/domain/journal/unsavedPhoto';
import { UnavailablePhotoError } from '@/domain/photo/errors';
import { parseExifTimestamp } from '@/domain/photo/exifDate';

import { deletePathIfExists } from './files.service';

/** The most that Android's system picker accepts. A higher limit makes it throw. */
export const MAX_PICK_COUNT = 100;

export type PhotoAccess = 'granted' | 'limited' | 'denied';

export interface PickerService {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the system picker, which needs no permission. Null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Opens it for up to `limit` photos, from 1 to `MAX_PICK_COUNT`. Empty if the user cancels. */
  pickPhotos(limit: number): Promise<PickedPhoto[]>;
  /** Returns, once, a pick that finished after Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  deleteCachedCopy(uri: string): Promise<void>;
  clearCache(): Promise<void>;
}

function toPhotoAccess(response: ImagePicker.MediaLibraryPermissionResponse): PhotoAccess {
  if (response.accessPrivileges === 'limited') return 'limited';
  return response.status === ImagePicker.PermissionStatus.DENIED ? 'denied' : 'granted';
}

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height, exif }) => ({
    uri,
    width,
    height,
    ...parseExifTimestamp(exif?.DateTimeOriginal),
  }));
}

/** iOS gives this code when the library cannot supply the file, as for an iCloud photo offline. */
const UNAVAILABLE_ERROR_CODE = 'ERR_FAILED_TO_READ_IMAGE';

function throwPickError(cause: { code?: string }): never {
  if (cause.code !== UNAVAILABLE_ERROR_CODE) throw cause;
  throw new UnavailablePhotoError('The library supplied no file', { cause });
}

async function pickPhotos(limit: number): Promise<PickedPhoto[]> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    exif: true,
    // With these three options the picker copies the file and does not re-encode it.
    allowsEditing: false,
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
  }).catch(throwPickError);
  return toPickedPhotos(result);
}

export function createPickerService(): PickerService {
  return {
    getAccess: async () => toPhotoAccess(await ImagePicker.getMediaLibraryPermissionsAsync()),
    requestAccess: async () =>
      toPhotoAccess(await ImagePicker.requestMediaLibraryPermissionsAsync()),
    pickPhoto: async () => (await pickPhotos(1))[0] ?? null,
    pickPhotos,
    async getPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhotos(result) : [];
    },
    async deleteCachedCopy(uri) {
      // Android returns the URI of the user's original for a file of unknown type, so only the
      // name is taken from `uri`.
      deletePathIfExists(new File(Paths.cache, PICKER_DIRECTORY, getFileName(uri)));
    },
    clearCache: async () => deletePathIfExists(new Directory(Paths.cache, PICKER_DIRECTORY)),
  };
}
