// Skia runs on CanvasKit in a browser. The dev server serves it from `public/`.
const { cpSync } = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, 'public', fileName),
  );
}
