import { useEffect, useRef, useState } from 'react';

import { exportMontage } from '@/actions/montage/exportMontage';
import type { MontageFormat } from '@/domain/montage/exportFormats';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { usePaywall } from '@/hooks/usePaywall';

interface MontageExport {
  /** From 0 to 1, or null while no export runs. */
  progress: number | null;
  startExport: (format: MontageFormat, month: string) => void;
  cancelExport: () => void;
}

export function useMontageExport(): MontageExport {
  const context = useAppContext();
  const openPaywall = usePaywall();
  const { isRunning, runTask } = useAsyncTask('exportMontage', "This image couldn't be shared");
  const [percentage, setPercentage] = useState(0);
  const controller = useRef<AbortController | null>(null);

  // The share sheet must not open over another screen.
  useEffect(() => () => controller.current?.abort(), []);

  function startExport(format: MontageFormat, month: string): void {
    void runTask(async () => {
      controller.current = new AbortController();
      setPercentage(0);
      const outcome = await exportMontage(context, format, month, {
        signal: controller.current.signal,
        // Whole percentages spare a poster most of its 365 renders.
        onProgress: (fraction) => setPercentage(Math.round(100 * fraction)),
      });
      if (outcome === 'locked') openPaywall(() => startExport(format, month));
    });
  }

  return {
    progress: isRunning ? percentage / 100 : null,
    startExport,
    cancelExport: () => controller.current?.abort(),
  };
}
