// Writes the app icons, the notification icon and the launch screens' images and colors into
// android/ and ios/. Run it after a change to the default theme or the hills, and commit the result.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { runnerImport } from 'vite';
import { listAndroidAssets } from './icons/androidAssets.mjs';
import { createArtwork } from './icons/artwork.mjs';
import { listIosAssets } from './icons/iosAssets.mjs';

async function importTypeScript(filePath) {
  return (await runnerImport(path.resolve(filePath))).module;
}

async function renderPng(page, { svg, pixelSize, isOpaque }) {
  await page.setViewportSize({ width: pixelSize, height: pixelSize });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block }</style>${svg}`,
  );
  return page.screenshot({ omitBackground: !isOpaque });
}

const { DEFAULT_THEMES } = await importTypeScript('src/theme/themes.ts');
const { HILL_PATHS } = await importTypeScript(
  'src/components/scene/hillPaths.ts',
);
const { findChromium } = await importTypeScript('test/e2e/findChromium.ts');

const modes = Object.fromEntries(
  Object.entries(DEFAULT_THEMES).map(([mode, { colors }]) => [
    mode,
    { colors, artwork: createArtwork(colors, HILL_PATHS) },
  ]),
);

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const asset of [...listAndroidAssets(modes), ...listIosAssets(modes)]) {
    await mkdir(path.dirname(asset.path), { recursive: true });
    await writeFile(asset.path, asset.text ?? (await renderPng(page, asset)));
  }
} finally {
  await browser.close();
}
