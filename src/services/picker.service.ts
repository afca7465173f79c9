import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PickedPhoto } from '@/domain/journal/draft';
import { getFileName, PICKER_DIRECTORY } from '@/domain/journal/storagePaths';
import { parseExifDate } from '@/domain/photo/exifDate';

import { deleteIfExists } from './files.service';

export type PhotoAccess = 'granted' | 'limited' | 'denied';

export interface PickerService {
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Opens the system picker, which needs no permission. Null if the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Returns, once, a pick that finished after Android destroyed the activity. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  deleteCachedCopy(uri: string): Promise<void>;
  clearCache(): Promise<void>;
}

function toPhotoAccess(response: ImagePicker.MediaLibraryPermissionResponse): PhotoAccess {
  if (response.accessPrivileges === 'limited') return 'limited';
  return response.status === ImagePicker.PermissionStatus.DENIED ? 'denied' : 'granted';
}

function toPickedPhoto(result: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  const { uri, width, height, exif } = asset;
  return { uri, width, height, takenDate: parseExifDate(exif?.DateTimeOriginal) };
}

export function createPickerService(): PickerService {
  return {
    getAccess: async () => toPhotoAccess(await ImagePicker.getMediaLibraryPermissionsAsync()),
    requestAccess: async () =>
      toPhotoAccess(await ImagePicker.requestMediaLibraryPermissionsAsync()),
    async pickPhoto() {
      // With these options the picker copies the file and does not re-encode it.
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsEditing: false,
        quality: 1,
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
        exif: true,
      });
      return toPickedPhoto(result);
    },
    async getPendingPhoto() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhoto(result) : null;
    },
    async deleteCachedCopy(uri) {
      // Android returns the URI of the user's original for a file of unknown type, so only the
      // name is taken from `uri`.
      deleteIfExists(new File(Paths.cache, PICKER_DIRECTORY, getFileName(uri)));
    },
    clearCache: async () => deleteIfExists(new Directory(Paths.cache, PICKER_DIRECTORY)),
  };
}
