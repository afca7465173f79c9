import { useAppContext } from './useAppContext';

/** Resolves `path` against the current documents directory. */
export function useFileUri(path: string): string {
  return useAppContext().services.files.getUri(path);
}
