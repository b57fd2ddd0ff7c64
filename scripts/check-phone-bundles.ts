import { globSync, readFileSync } from 'node:fs';

import licenseNotices from '../src/screens/more/license-notices.json';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|scripts|tests|node_modules\/(sql\.js|idb-keyval))\//;
const APP_MODULE_PATTERN = /^\/?src\/wardrobe-app\.tsx$/;
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)\//;
const SEGMENTATION_ASSET_EXTENSIONS = ['html', 'onnx', 'wasm'];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { assets: { ext: string }[] }>;
}

/** Returns the project-relative paths in the source maps that `npm run export:phone` wrote. */
function readModulePaths(platform: string): string[] {
  return globSync(`dist/_expo/static/js/${platform}/*.map`)
    .flatMap((mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as IndexSourceMap).sections)
    .flatMap((section) => section.map.sources);
}

function findPackagesWithoutNotice(modulePaths: string[]): string[] {
  const packageNames = new Set(
    modulePaths.flatMap((modulePath) => PACKAGE_NAME_PATTERN.exec(modulePath)?.[1] ?? []),
  );
  for (const { name } of licenseNotices) packageNames.delete(name);
  return [...packageNames];
}

function findMissingAssetExtensions(platform: string): string[] {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')) as ExportMetadata;
  const extensions = new Set(fileMetadata[platform]?.assets.map((asset) => asset.ext));
  return SEGMENTATION_ASSET_EXTENSIONS.filter((extension) => !extensions.has(extension));
}

for (const platform of PLATFORMS) {
  const modulePaths = readModulePaths(platform);
  if (!modulePaths.some((modulePath) => APP_MODULE_PATTERN.test(modulePath))) {
    throw new Error(`No ${platform} source map in dist/ lists src/wardrobe-app.tsx`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  const unlistedNames = findPackagesWithoutNotice(modulePaths);
  if (unlistedNames.length > 0) {
    throw new Error(
      `The ${platform} bundle contains packages without a license notice: ${unlistedNames.join(', ')}. ` +
        'Add them to INDIRECT_PACKAGE_NAMES in scripts/licenses/collect-notices.ts and run `npm run licenses`.',
    );
  }
  const missingExtensions = findMissingAssetExtensions(platform);
  if (missingExtensions.length > 0) {
    throw new Error(`The ${platform} export has no ${missingExtensions.join(', ')} asset`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, scripts/ or tests/`);
}
