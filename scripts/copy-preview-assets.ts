import { cpSync } from 'node:fs';
import path from 'node:path';

const PUBLIC_DIRECTORY = path.join(__dirname, '../dev/public');
const SEGMENTATION_DIRECTORY = path.join(__dirname, '../assets/segmentation');
const WASM_MODULE_PATHS = [
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
];

for (const sourcePath of WASM_MODULE_PATHS) {
  cpSync(sourcePath, path.join(PUBLIC_DIRECTORY, path.basename(sourcePath)));
}
cpSync(SEGMENTATION_DIRECTORY, path.join(PUBLIC_DIRECTORY, 'segmentation'), { recursive: true });
