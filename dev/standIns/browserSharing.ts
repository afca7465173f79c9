import type { SharingService } from '@/services/sharing.service';

/** Downloads the file in place of a share sheet. */
export function createBrowserSharing(): SharingService {
  return {
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = new URL(uri).hash.slice(1);
      link.click();
    },
  };
}
