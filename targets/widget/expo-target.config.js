// Lets this file import TypeScript modules.
require('tsx/cjs');

const { colors, illustrationColors } = require('../../src/theme/tokens');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'EvenlineWidget',
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  // Xcode generates a Color member for each asset. The prefix avoids clashes with SwiftUI's own.
  colors: {
    $accent: colors.level,
    $widgetBackground: colors.surface,
    themeBackground: colors.background,
    themeSurface: colors.surface,
    themeForeground: colors.foreground,
    themeLevel: colors.level,
    themeClockwise: colors.clockwise,
    themeCounterclockwise: colors.counterclockwise,
    themeOverlayLine: colors.overlayLine,
    themeOverlayOutline: colors.overlayOutline,
    themeZenith: illustrationColors.zenith,
    themeHorizon: illustrationColors.horizon,
    themeGround: illustrationColors.ground,
    themeSun: illustrationColors.sun,
  },
});
