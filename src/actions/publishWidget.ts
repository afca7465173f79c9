import { Mutex } from 'async-mutex';

import type { Entry } from '@/domain/journal/entry';
import {
  deriveWidgetSnapshot,
  WIDGET_IMAGE_PATH,
  type WidgetSnapshot,
} from '@/domain/journal/widgetSnapshot';
import { getFocalPoint } from '@/rendering/horizonCrop';
import { renderWidgetImage } from '@/rendering/renderWidgetImage';

import type { AppContext } from './context';
import { logError } from './errorLog';

async function publishWithoutImage(
  { services }: AppContext,
  snapshot: WidgetSnapshot,
): Promise<void> {
  await services.widget.deleteImage(WIDGET_IMAGE_PATH);
  await services.widget.publishSnapshot({ ...snapshot, imagePath: null });
}

async function publishWithImage(
  context: AppContext,
  snapshot: WidgetSnapshot,
  entry: Entry,
): Promise<void> {
  const { files, widget } = context.services;
  try {
    const thumbnailBytes = await files.readBytes(entry.thumbPath);
    await widget.writeImage(WIDGET_IMAGE_PATH, renderWidgetImage(thumbnailBytes));
  } catch (error) {
    // The previous image may belong to a deleted entry, so it must not stay on the home screen.
    await publishWithoutImage(context, snapshot);
    throw error;
  }
  await widget.publishSnapshot(snapshot);
}

/**
 * Publishes the widget now and after every change of the latest entry or the entitlement, until the
 * result is called. Call it once both have loaded.
 */
export function startWidgetSync(context: AppContext): () => void {
  const { stores } = context;
  const publishMutex = new Mutex();
  let publishedKey: string | null = null;

  async function publishIfChanged(): Promise<void> {
    const [latestEntry] = stores.entries.getState().entries;
    const snapshot = deriveWidgetSnapshot(
      latestEntry && { ...latestEntry, focalPoint: getFocalPoint(latestEntry) },
      stores.entitlement.getState().entitlement,
    );
    const visibleEntry = snapshot.locked ? undefined : latestEntry;
    const key = JSON.stringify(snapshot);
    if (key === publishedKey) return;

    try {
      if (visibleEntry) await publishWithImage(context, snapshot, visibleEntry);
      else await publishWithoutImage(context, snapshot);
      publishedKey = key;
    } catch (error) {
      logError(context, 'publishWidget', error);
      // A widget failure must not fail a save. Clearing the key retries on the next store
      // update, and every foreground updates the entitlement store.
      publishedKey = null;
    }
  }

  const schedulePublish = (): void => void publishMutex.runExclusive(publishIfChanged);
  const unsubscribeEntries = stores.entries.subscribe(schedulePublish);
  const unsubscribeEntitlement = stores.entitlement.subscribe(schedulePublish);
  schedulePublish();

  return () => {
    unsubscribeEntries();
    unsubscribeEntitlement();
  };
}
