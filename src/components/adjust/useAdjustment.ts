import { useEffect, useMemo, useRef, useState } from 'react';

import { playHapticTick } from '@/actions/device';
import { logRejection } from '@/actions/errorLog';
import type { ImageSource } from '@/actions/photo/decodeImage';
import { locatePhotoHorizon } from '@/actions/photo/locatePhotoHorizon';
import { measurePhoto } from '@/actions/photo/measurePhoto';
import type { ImagePoint } from '@/detection/types';
import { isAdjusted } from '@/domain/journal/entry';
import type { AnalysisFailure, Measurement } from '@/domain/journal/unsavedPhoto';
import { correctLine, type HorizonLine, type MeasuredLine } from '@/domain/tilt/tiltCorrection';
import { useAppContext } from '@/hooks/useAppContext';

/** Enough for the detector's working copy of any photo, and much quicker than a full decode. */
const DECODE_BOUND_PX = 1280;

/** The state of the latest tap's measurement. */
export type TapState =
  | { status: 'measuring'; point: ImagePoint }
  | { status: 'measured'; angleDeg: number }
  | { status: AnalysisFailure };

interface Adjustment {
  measurement: Measurement | null;
  tapState: TapState | null;
  canReset: boolean;
  changeLine: (changes: Partial<HorizonLine>) => void;
  measureAtPoint: (point: ImagePoint) => Promise<void>;
  resetLine: () => void;
}

function toMeasurement(line: MeasuredLine): Measurement {
  const { angleDeg, detectedAngleDeg, confidence, horizonY, horizonVisibleX } = line;
  return { status: 'measured', angleDeg, detectedAngleDeg, confidence, horizonY, horizonVisibleX };
}

/** Only a corrected angle is kept, so the position of the detected one has to be found again. */
function getDetection(measurement: Measurement): Measurement {
  if (!isAdjusted(measurement)) return measurement;
  return { ...measurement, angleDeg: measurement.detectedAngleDeg, horizonY: null };
}

/** Holds the line while the user edits it. Without `initialLine`, each tap is the detection. */
export function useAdjustment(
  { uri, width, height }: ImageSource,
  initialLine: MeasuredLine | null,
): Adjustment {
  const context = useAppContext();
  const source = useMemo(
    () => ({ uri, width, height, maxSidePx: DECODE_BOUND_PX }),
    [uri, width, height],
  );
  const [measurement, setMeasurement] = useState(initialLine && toMeasurement(initialLine));
  const [detection, setDetection] = useState(measurement && getDetection(measurement));
  const [tapState, setTapState] = useState<TapState | null>(null);
  const tapController = useRef<AbortController>(null);

  useEffect(() => () => tapController.current?.abort(), []);

  const isUnlocated = measurement?.horizonY === null;
  const unlocatedAngleDeg = isUnlocated ? measurement.angleDeg : null;
  useEffect(() => {
    if (unlocatedAngleDeg === null) return undefined;
    let isCurrent = true;
    const locating = locatePhotoHorizon(context, source, unlocatedAngleDeg);
    void logRejection(context, 'locatePhotoHorizon', locating).then((position) => {
      if (isCurrent && position)
        setMeasurement((current) => current && { ...current, ...position });
    });
    return () => {
      isCurrent = false;
    };
  }, [context, source, unlocatedAngleDeg]);

  function cancelTap(): void {
    tapController.current?.abort();
    setTapState(null);
  }

  function changeLine(changes: Partial<HorizonLine>): void {
    cancelTap();
    setMeasurement((current) => current && correctLine(current, changes));
  }

  async function measureAtPoint(point: ImagePoint): Promise<void> {
    cancelTap();
    tapController.current = new AbortController();
    const { signal } = tapController.current;
    setTapState({ status: 'measuring', point });
    const result = await measurePhoto(context, source, { signal, hint: point });
    if (!result || signal.aborted || result.analysis.status === 'measuring') return;

    const { analysis } = result;
    if (analysis.status === 'measured') {
      const { angleDeg, horizonY, horizonVisibleX } = analysis;
      if (initialLine) {
        changeLine({ angleDeg, horizonY, horizonVisibleX });
      } else {
        setDetection(analysis);
        setMeasurement(analysis);
      }
      playHapticTick(context);
    }
    setTapState(analysis);
  }

  const isMoved = detection?.horizonY !== null && measurement?.horizonY !== detection?.horizonY;
  return {
    measurement,
    tapState,
    canReset: measurement !== null && (isAdjusted(measurement) || isMoved),
    changeLine,
    measureAtPoint,
    resetLine() {
      cancelTap();
      setMeasurement(detection);
    },
  };
}
