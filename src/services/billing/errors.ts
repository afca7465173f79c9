export class RestoreCancelledError extends Error {
  override name = 'RestoreCancelledError';

  constructor() {
    super('The user dismissed the store sign-in prompt');
  }
}
