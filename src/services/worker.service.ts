import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

/** A second JavaScript thread, for native calls that are synchronous and slow. */
export interface WorkerService {
  /** `worklet` needs the `'worklet'` directive. Skia objects pass by reference, and arrays by copy. */
  runWorklet<Args extends unknown[], Result>(
    worklet: (...args: Args) => Result,
    ...args: Args
  ): Promise<Result>;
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
