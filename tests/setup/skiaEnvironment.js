const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** One instance for each worker, so that its test files reuse the compiled WebAssembly. */
const canvasKitPromise = initializeCanvasKit();

/** A test's `process.env` is a copy, so assigning `TZ` there does not affect `Date`. */
function setTimeZone(timeZone = INITIAL_TIME_ZONE) {
  process.env.TZ = timeZone;
}

/** Provides CanvasKit, on which Skia's Jest set-up runs the real drawing and codec calls. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Babel inlines this variable, but does not transform Expo Router.
    Object.assign(this.global.process.env, { EXPO_OS: config.projectConfig.haste.defaultPlatform });
  }

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    // React's development build creates an `Error` for each element, and Jest's limit is 100.
    // jest-expo locates a package's mocks through the stack, so a much lower limit breaks it.
    this.global.Error.stackTraceLimit = 10;
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    // The next test file may run in this process.
    setTimeZone();
    await super.teardown();
  }
};
