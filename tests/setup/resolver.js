const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const packageFilePaths = new Map();

/**
 * Jest repeats the resolution of a mapped name, such as "react-native", at every `require`.
 * The app's own files are not cached, because they can move in watch mode.
 */
module.exports = function resolveModule(request, options) {
  const key = [request, options.basedir, options.extensions, options.conditions].join('\n');
  const filePath = packageFilePaths.get(key) ?? resolveWithWorklets(request, options);
  if (filePath.includes('node_modules')) packageFilePaths.set(key, filePath);
  return filePath;
};
