import { shareAsync } from 'expo-sharing';

export interface SharingService {
  /** Opens the system share sheet for a JPEG. Resolves in the same way when the user cancels. */
  shareFile(uri: string): Promise<void>;
}

export function createSharingService(): SharingService {
  return { shareFile: (uri) => shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' }) };
}
