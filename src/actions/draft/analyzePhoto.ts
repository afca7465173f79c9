import { detectHorizon, DETECTION_TIMEOUT_MS } from '@/detection/detectHorizon';
import type { DetectionResult } from '@/detection/types';
import { getWorkingSize, WORKING_COPY_QUALITY } from '@/detection/workingSize';
import type { Analysis, AnalysisFailure, DraftPhoto } from '@/domain/journal/draft';
import { UnreadableImageError } from '@/domain/journal/errors';
import { convertToAngleDeg } from '@/domain/tilt/tilt';
import { readPixels } from '@/rendering/skiaImage';
import type { DecodedImage } from '@/services/images.service';
import { createTimeSlicedYield, yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';
import { isStorageFull, runJournalWrite } from '../journalWrite';
import { runWithDecodedImage } from '../photoFiles';
import { deletePickerCopy, storeDraftPhoto } from './draftFiles';

/** Two frames: a touch on Cancel waits no longer than this plus one stage. */
const DETECTION_SLICE_MS = 32;

function toAnalysis(result: DetectionResult): Analysis {
  if (result.status !== 'ok') return { status: result.status };
  const angleDeg = convertToAngleDeg(result.angleRad);
  return {
    status: 'measured',
    angleDeg,
    detectedAngleDeg: angleDeg,
    // SQLite's JSON output keeps 15 digits, so a longer value would not read back the same.
    confidence: Number(result.confidence.toFixed(3)),
  };
}

function getFailure(context: AppContext, error: unknown): AnalysisFailure {
  if (isStorageFull(context, error)) return 'storageFull';
  return error instanceof UnreadableImageError ? 'unreadable' : 'error';
}

/** Never rejects: Save repeats a failed write, and reports the error then. */
async function tryStoreDraftPhoto(
  context: AppContext,
  photo: DraftPhoto,
  image: DecodedImage,
): Promise<void> {
  await logRejection(
    context,
    'storeDraftPhoto',
    runJournalWrite(context, async () => {
      // The badge renders before the encode starts.
      await yieldToEventLoop();
      await storeDraftPhoto(context, photo, image);
    }),
  );
}

/**
 * Measures `photo` and puts the outcome in the draft. The full-size copy is then stored from the
 * same decode, so that it does not delay the result. Never rejects.
 */
export async function analyzePhoto(context: AppContext, photo: DraftPhoto): Promise<void> {
  const draftStore = context.stores.draft;
  const deadlineMs = Date.now() + DETECTION_TIMEOUT_MS;
  // This object identifies the run. Cancel, a timeout, a retry and another photo all replace it.
  const pendingAnalysis: Analysis = { status: 'measuring' };
  const isCancelled = (): boolean =>
    draftStore.getState().draft?.photo?.analysis !== pendingAnalysis;

  function finishAnalysis(analysis: Analysis): void {
    if (!isCancelled()) draftStore.getState().setAnalysis(photo.id, analysis);
  }

  draftStore.getState().setAnalysis(photo.id, pendingAnalysis);
  const timer = setTimeout(() => finishAnalysis({ status: 'timeout' }), DETECTION_TIMEOUT_MS);
  try {
    await runWithDecodedImage(context, photo.source, async (image) => {
      const workingCopy = await image.encodeJpeg(getWorkingSize(image), WORKING_COPY_QUALITY);
      const yieldControl = createTimeSlicedYield(DETECTION_SLICE_MS);
      const options = { deadlineMs, isCancelled, yieldControl };
      const result = await detectHorizon(readPixels(workingCopy), options);
      if (isCancelled()) return;
      finishAnalysis(toAnalysis(result));
      if (result.status === 'ok') await tryStoreDraftPhoto(context, photo, image);
    });
  } catch (error) {
    const status = getFailure(context, error);
    finishAnalysis({ status });
    if (status === 'unreadable') await deletePickerCopy(context, photo);
  } finally {
    clearTimeout(timer);
  }
}
