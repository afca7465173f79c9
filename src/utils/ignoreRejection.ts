/** Awaits a step whose failure is harmless, usually because the next launch repeats it. */
export async function ignoreRejection(promise: Promise<unknown>): Promise<void> {
  await promise.catch(() => undefined);
}
