import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WidgetSnapshot } from '@/domain/journal/widgetSnapshot';
import type { WidgetService } from '@/services/widget.service';

export interface MemoryWidgetState {
  /** Null until the first publication. */
  snapshot: WidgetSnapshot | null;
  /** JPEG bytes by path. */
  images: ReadonlyMap<string, Uint8Array>;
}

export interface MemoryWidget extends WidgetService {
  store: StoreApi<MemoryWidgetState>;
}

export function createMemoryWidget(): MemoryWidget {
  const store = createStore<MemoryWidgetState>()(() => ({ snapshot: null, images: new Map() }));

  return {
    store,
    async writeImage(path, jpegBytes) {
      store.setState({ images: new Map(store.getState().images).set(path, jpegBytes) });
    },
    async deleteImage(path) {
      const images = new Map(store.getState().images);
      images.delete(path);
      store.setState({ images });
    },
    async publishSnapshot(snapshot) {
      store.setState({ snapshot });
    },
  };
}
