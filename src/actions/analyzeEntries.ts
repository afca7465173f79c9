import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import { computeFingerprint } from '@/domain/photo/fingerprint';
import { getThumbnailSize } from '@/domain/photo/photoSize';

import type { AppContext } from './context';
import { logRejection } from './errorLog';
import { runJournalWrite } from './journalWrite';
import { runWithDecodedImage } from './photo/decodeImage';
import { locateInPixels } from './photo/locatePhotoHorizon';
import { readWorkingPixels } from './photo/measurePhoto';
import { listUnsavedPhotos } from './photo/unsavedPhotos';

/** Leaves time for launch maintenance, which rebuilds missing thumbnails. */
const START_DELAY_MS = 3000;
/** Between batches, to limit the load on the JavaScript thread. */
const BATCH_INTERVAL_MS = 200;
/** Each store update makes the screens recompute over the whole journal. */
const BATCH_SIZE = 8;

type EntryAnalysis = Pick<Entry, 'angleDeg' | 'horizonY' | 'horizonVisibleX' | 'fingerprint'>;

function requiresAnalysis({ horizonY, fingerprint }: Entry): boolean {
  return horizonY === null || fingerprint === null;
}

/** Reads the thumbnail, which has a fiftieth of a 12 MP photo's pixels. */
async function analyzeEntry(context: AppContext, entry: Entry): Promise<EntryAnalysis> {
  const uri = context.services.files.getUri(entry.thumbPath);
  const source = { uri, ...getThumbnailSize(getPhotoSize(entry)) };
  const pixels = await runWithDecodedImage(context, source, readWorkingPixels);
  const { angleDeg } = entry;
  const { horizonY, horizonVisibleX } =
    entry.horizonY === null ? await locateInPixels(pixels, angleDeg) : entry;
  return { angleDeg, horizonY, horizonVisibleX, fingerprint: computeFingerprint(pixels) };
}

/** `entry` may have been edited since its analysis began, and keeps what the edit set. */
function applyAnalysis(entry: Entry, analysis: EntryAnalysis): Entry {
  const isPositionNeeded = entry.horizonY === null && entry.angleDeg === analysis.angleDeg;
  const { horizonY, horizonVisibleX } = isPositionNeeded ? analysis : entry;
  return { ...entry, horizonY, horizonVisibleX, fingerprint: analysis.fingerprint };
}

function writeAnalyses(context: AppContext, analyses: Map<string, EntryAnalysis>): Promise<void> {
  return runJournalWrite(context, async () => {
    const { entries, setEntries } = context.stores.entries.getState();
    const updatedEntries = entries.map((entry) => {
      const analysis = analyses.get(entry.id);
      return analysis ? applyAnalysis(entry, analysis) : entry;
    });
    for (const entry of updatedEntries.filter(({ id }) => analyses.has(id))) {
      await context.repository.updateEntry(entry);
    }
    setEntries(updatedEntries);
  });
}

/** Skips an entry whose thumbnail cannot be read. Never rejects. */
export async function analyzeEntries(context: AppContext, entries: Entry[]): Promise<void> {
  const analyses = new Map<string, EntryAnalysis>();
  for (const entry of entries) {
    const analysis = await logRejection(context, 'analyzeEntry', analyzeEntry(context, entry));
    if (analysis) analyses.set(entry.id, analysis);
  }
  if (analyses.size > 0) {
    await logRejection(context, 'writeAnalyses', writeAnalyses(context, analyses));
  }
}

function hasForegroundTask(context: AppContext): boolean {
  return (
    context.journalMutex.isLocked() ||
    listUnsavedPhotos(context).some(({ analysis }) => analysis.status === 'measuring')
  );
}

/**
 * Fills in the horizon's position and the fingerprint of migrated and imported entries, newest
 * first, until the returned function is called. The null fields are the only record of progress,
 * so the next launch resumes, and tries again what failed.
 */
export function startEntryAnalysis(context: AppContext): () => void {
  const attemptedEntries = new WeakSet<Entry>();
  let timer: ReturnType<typeof setTimeout> | null = null;
  let isStopped = false;

  function scheduleBatch(delayMs: number): void {
    if (!isStopped) timer ??= setTimeout(() => void runBatch(), delayMs);
  }

  async function runBatch(): Promise<void> {
    const batch = context.stores.entries
      .getState()
      .entries.filter((entry) => requiresAnalysis(entry) && !attemptedEntries.has(entry))
      .slice(0, BATCH_SIZE);
    if (!hasForegroundTask(context)) {
      for (const entry of batch) attemptedEntries.add(entry);
      await analyzeEntries(context, batch);
    }
    timer = null;
    if (batch.length > 0) scheduleBatch(BATCH_INTERVAL_MS);
  }

  scheduleBatch(START_DELAY_MS);
  const unsubscribe = context.stores.entries.subscribe(() => scheduleBatch(START_DELAY_MS));
  return () => {
    isStopped = true;
    unsubscribe();
    if (timer) clearTimeout(timer);
  };
}
