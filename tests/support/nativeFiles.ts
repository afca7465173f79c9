import { File } from 'expo-file-system';

/** Creates a two-byte file, with its directories, in the mock of expo-file-system. */
export function createFile(...pathSegments) {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write('PK');
  return file;
}
