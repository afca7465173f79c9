import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { UnavailablePhotoError } from '@/domain/photo/errors';

import { createFile } from '../../tests/support/nativeFiles';
import { createPickerService } from './picker.service';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = createPickerService();
const ASSET = { uri: 'file:///cache/ImagePicker/a.heic', width: 4032, height: 3024 };
const CANCELLED_RESULT = { canceled: true, assets: null };

describe('pickPhoto', () => {
  test('keeps only the date and time of the EXIF data', async () => {
    const exif = { DateTimeOriginal: '2026:03:05 23:30:00', GPSLatitude: -36.85 };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...ASSET, exif }] });

    expect(await picker.pickPhoto()).toEqual({
      ...ASSET,
      takenDate: '2026-03-05',
      takenTime: '23:30:00',
    });
  });

  test("rejects with UnavailablePhotoError for iOS's FailedToReadImageException", async () => {
    const error = Object.assign(new Error('Failed to read picked image'), {
      code: 'ERR_FAILED_TO_READ_IMAGE',
    });
    ImagePicker.launchImageLibraryAsync.mockRejectedValue(error);

    await expect(picker.pickPhoto()).rejects.toThrow(UnavailablePhotoError);
  });

  test('has the file copied, and not decoded and encoded again', async () => {
    // The condition for the fast path in MediaHandler.swift.
    ImagePicker.launchImageLibraryAsync.mockImplementation(async (options) => {
      const isCopied =
        !options.allowsEditing &&
        options.quality >= 1 &&
        options.preferredAssetRepresentationMode === 'current';
      return { assets: [isCopied ? ASSET : { ...ASSET, uri: 'file:///cache/ImagePicker/a.jpg' }] };
    });

    expect((await picker.pickPhoto()).uri).toBe(ASSET.uri);
  });

  test('resolves with null when the user cancels', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await picker.pickPhoto()).toBeNull();
  });
});

describe('with three photos tapped in the system picker', () => {
  beforeEach(() => {
    // As ImagePickerModule.swift does. There, a limit of 0 means no limit.
    ImagePicker.launchImageLibraryAsync.mockImplementation(async (options) => {
      const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
      return { assets: [ASSET, ASSET, ASSET].slice(0, limit) };
    });
  });

  test.each([
    [1, 1],
    [2, 2],
    [100, 3],
  ])('pickPhotos(%i) resolves with %i', async (limit, expectedCount) => {
    expect(await picker.pickPhotos(limit)).toHaveLength(expectedCount);
  });
});

test.each([
  [
    'a photo',
    { assets: [{ ...ASSET, exif: null }] },
    [{ ...ASSET, takenDate: null, takenTime: null }],
  ],
  ['no result', null, []],
  ['an error result', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, []],
])('getPendingPhotos converts %s', async (_description, result, expectedPhotos) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await picker.getPendingPhotos()).toEqual(expectedPhotos);
});

test.each([
  // Android 13 and newer has no permission to request, and always gives the first response.
  [{ status: 'granted', accessPrivileges: 'all' }, 'granted'],
  [{ status: 'granted', accessPrivileges: 'limited' }, 'limited'],
  [{ status: 'denied', accessPrivileges: 'none' }, 'denied'],
  [{ status: 'undetermined', accessPrivileges: 'none' }, 'granted'],
])('the permission response %j means %s', async (response, expectedAccess) => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(response);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);

  expect(await picker.getAccess()).toBe(expectedAccess);
  expect(await picker.requestAccess()).toBe(expectedAccess);
});

test('deleteCachedCopy deletes the copy', async () => {
  const copy = createFile(Paths.cache, 'ImagePicker/a.heic');

  await picker.deleteCachedCopy(copy.uri);

  expect(copy.exists).toBe(false);
});

test("deleteCachedCopy never deletes a file outside the picker's cache", async () => {
  const original = createFile('file:///storage/DCIM/a.heic');

  await picker.deleteCachedCopy(original.uri);

  expect(original.exists).toBe(true);
});

test("clearCache deletes the picker's copies and no other cached file", async () => {
  const copy = createFile(Paths.cache, 'ImagePicker/a.heic');
  const otherFile = createFile(Paths.cache, 'exports/a.zip');

  await picker.clearCache();

  expect([copy.exists, otherFile.exists]).toEqual([false, true]);
});
