import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '@/actions/errorLog';
import { loadMontageImage } from '@/actions/montage/montageCache';
import { getCachePath, type MontageRequest } from '@/domain/montage/montageCachePath';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntries } from '@/hooks/useEntries';
import { showError } from '@/messages/flashMessages';

interface LoadedImage {
  cachePath: string;
  uri: string;
}

interface MontageImage {
  /** The previous request's image, until the current one has loaded. Null before the first. */
  uri: string | null;
  isCurrent: boolean;
}

interface MontageImageOptions {
  /** Postpones the work, so that it cannot compete with the screen's first frames. */
  delayMs?: number;
  /** Tells the user of a failure, where the image is what the screen is for. */
  reportsFailure?: boolean;
}

/** Loads the image for `request` while the screen is focused. A null `request` loads nothing. */
export function useMontageImage(
  request: MontageRequest | null,
  { delayMs = 0, reportsFailure = false }: MontageImageOptions = {},
): MontageImage {
  const context = useAppContext();
  const entries = useEntries();
  const isFocused = useIsFocused();
  const [image, setImage] = useState<LoadedImage | null>(null);
  const cachePath = request && isFocused ? getCachePath(entries, request) : null;

  const loadImage = useEffectEvent(async (signal: AbortSignal) => {
    if (!request || !cachePath) return;
    try {
      const uri = await loadMontageImage(context, request, signal);
      if (!uri || signal.aborted) return;
      setImage((current) => (current?.uri === uri ? current : { cachePath, uri }));
    } catch (error) {
      logError(context, 'loadMontageImage', error);
      if (reportsFailure) showError(error, "Your horizon couldn't be drawn");
    }
  });

  useEffect(() => {
    if (!cachePath) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => void loadImage(controller.signal), delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [cachePath, delayMs]);

  return { uri: image?.uri ?? null, isCurrent: !cachePath || image?.cachePath === cachePath };
}
