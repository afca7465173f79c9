/** Lets touches and renders run. React Native's `setImmediate` is a microtask, and does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
