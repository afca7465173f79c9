const path = require('node:path');

const { colors, fontFamilies, layout, radii, typeScale } = require('./src/theme/tokens');

function mapValues(record, convertValue) {
  return Object.fromEntries(
    Object.entries(record).map(([name, value]) => [name, convertValue(value)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the dev entry runs Tailwind from another directory.
  content: ['app', 'src'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    fontFamily: {
      inter: fontFamilies.regular,
      'inter-medium': fontFamilies.medium,
      'inter-semibold': fontFamilies.semibold,
    },
    fontSize: mapValues(typeScale, (size) => [`${size.fontSize}px`, `${size.lineHeight}px`]),
    extend: {
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      maxWidth: { content: `${layout.maxContentWidth}px` },
    },
  },
};
