import { randomUUID } from 'node:crypto';

const CACHE_DIRECTORY = 'ImagePicker';

/** A `PickerService` that, like the real one, copies the chosen photo into `cache`. */
export function createMemoryPicker(cache) {
  async function copyToCache({ bytes, width = 0, height = 0, takenDate = null, takenTime = null }) {
    const path = `${CACHE_DIRECTORY}/${randomUUID()}.jpg`;
    await cache.writeBytes(path, bytes);
    return { uri: cache.getUri(path), width, height, takenDate, takenTime };
  }

  function takeSelection(selections, limit = Infinity) {
    return Promise.all([selections.shift() ?? []].flat().slice(0, limit).map(copyToCache));
  }

  const picker = {
    access: 'granted',
    /** The photo, or array of photos, of each next pick. Without one, the user cancels. */
    selections: [],
    /** Picks that finished after Android destroyed the activity. */
    pendingSelections: [],
    getAccess: jest.fn(async () => picker.access),
    requestAccess: jest.fn(async () => picker.access),
    pickPhoto: jest.fn(async () => (await takeSelection(picker.selections))[0] ?? null),
    pickPhotos: jest.fn((limit) => takeSelection(picker.selections, limit)),
    getPendingPhotos: () => takeSelection(picker.pendingSelections),
    deleteCachedCopy: (uri) => cache.deleteFile(uri.slice(uri.indexOf(CACHE_DIRECTORY))),
    clearCache: () => cache.deleteDirectory(CACHE_DIRECTORY),
  };
  return picker;
}
