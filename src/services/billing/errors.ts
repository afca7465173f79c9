/** StoreKit and Play would answer from their caches instead of failing. */
export class OfflineError extends Error {
  override name = 'OfflineError';

  constructor() {
    super('The system reports no usable network');
  }
}

export class RestoreCancelledError extends Error {
  override name = 'RestoreCancelledError';

  constructor() {
    super("The user dismissed the App Store's sign-in prompt");
  }
}
