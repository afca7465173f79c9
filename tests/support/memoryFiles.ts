/** A `FileService` on a map. `contents` is exposed for assertions. */
export function createMemoryFiles(rootUri) {
  const contents = new Map();

  function getBytes(path) {
    if (!contents.has(path)) throw new Error(`ENOENT: ${path} does not exist`);
    return contents.get(path);
  }

  function listPaths(directory) {
    return [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  const files = {
    rootUri,
    contents,
    getUri: (path) => `${files.rootUri}/${path}`,
    hasFile: async (path) => contents.has(path),
    listFiles: async (directory) => listPaths(directory),
    readBytes: async (path) => Uint8Array.from(getBytes(path)),
    writeBytes: async (path, bytes) => void contents.set(path, bytes),
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, getBytes(sourcePath));
      contents.delete(sourcePath);
    },
    deleteFile: async (path) => void contents.delete(path),
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => contents.delete(path)),
    getDirectoryBytes: async (directory) =>
      listPaths(directory).reduce((sum, path) => sum + getBytes(path).length, 0),
    getAvailableBytes: async () => 64 * 1024 ** 3,
  };
  return files;
}
