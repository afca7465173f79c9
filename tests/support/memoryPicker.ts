import { randomUUID } from 'node:crypto';

const CACHE_DIRECTORY = 'ImagePicker';

/** A `PickerService` that, like the real one, copies the chosen photo into `cache`. */
export function createMemoryPicker(cache) {
  async function copyToCache(photo) {
    if (!photo) return null;
    const { bytes, width = 0, height = 0, takenDate = null } = photo;
    const path = `${CACHE_DIRECTORY}/${randomUUID()}.jpg`;
    await cache.writeBytes(path, bytes);
    return { uri: cache.getUri(path), width, height, takenDate };
  }

  const picker = {
    access: 'granted',
    /** What the user chooses in the next picks. Without one, the user cancels. */
    selections: [],
    /** Picks that finished after Android destroyed the activity. */
    pendingSelections: [],
    getAccess: jest.fn(async () => picker.access),
    requestAccess: jest.fn(async () => picker.access),
    pickPhoto: jest.fn(() => copyToCache(picker.selections.shift())),
    getPendingPhoto: () => copyToCache(picker.pendingSelections.shift()),
    deleteCachedCopy: (uri) => cache.deleteFile(uri.slice(uri.indexOf(CACHE_DIRECTORY))),
    clearCache: () => cache.deleteDirectory(CACHE_DIRECTORY),
  };
  return picker;
}
