/** Lets touches and renders run. React Native's `setImmediate` is a microtask, and does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function that yields only once `sliceMs` has passed, since each yield adds latency. */
export function createTimeSlicedYield(sliceMs: number): () => Promise<void> {
  let sliceEndMs = Date.now() + sliceMs;
  return async () => {
    if (Date.now() < sliceEndMs) return;
    await yieldToEventLoop();
    sliceEndMs = Date.now() + sliceMs;
  };
}
