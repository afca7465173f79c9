module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  env: {
    // Rewrites Paper imports so that the bundle holds only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
