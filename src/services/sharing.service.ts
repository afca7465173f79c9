import { shareAsync } from 'expo-sharing';

const UNIFORM_TYPE_IDENTIFIERS = {
  'image/jpeg': 'public.jpeg',
  'application/zip': 'public.zip-archive',
} as const;

export interface SharingService {
  /** Opens the system share sheet. Resolves in the same way when the user cancels. */
  shareFile(uri: string, mimeType: keyof typeof UNIFORM_TYPE_IDENTIFIERS): Promise<void>;
}

export function createSharingService(): SharingService {
  return {
    shareFile: (uri, mimeType) =>
      shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  };
}
