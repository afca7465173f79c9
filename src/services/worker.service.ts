import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { RunWorklet } from '@/utils/runWorklet';

/** A second JavaScript thread, for native calls that are synchronous and slow. */
export interface WorkerService {
  runWorklet: RunWorklet;
}

export function createWorkerService(): WorkerService {
  let runtime: WorkletRuntime | undefined;
  return {
    runWorklet(worklet, ...args) {
      // Created on first use, because a runtime costs memory and launch time.
      runtime ??= createWorkletRuntime({ name: 'worker' });
      return runOnRuntimeAsync(runtime, worklet, ...args);
    },
  };
}
