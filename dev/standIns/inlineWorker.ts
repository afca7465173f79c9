import type { WorkerService } from '@/services/worker.service';

/** Runs each worklet on the calling thread, because only a phone has worklet runtimes. */
export function createInlineWorker(): WorkerService {
  return { runWorklet: async (worklet, ...args) => worklet(...args) };
}
