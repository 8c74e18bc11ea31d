import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchChromium } from './support/launchChromium';
import { openPreview, type Preview } from './support/openPreview';
import { providePreviewServers } from './support/previewServers';
import type { CaptureFunction, Scene } from './support/scene';

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');
/** Longer than every transition and re-layout. */
const SETTLE_DELAY_MS = 700;

/** Returns the scenes whose `<file name>/<scene name>` contains one of `filters`, or all. */
async function loadScenes(filters: string[]): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY).filter((name) => name.endsWith('.ts'))) {
    const sceneModule = await import(path.join(SCENES_DIRECTORY, fileName));
    for (const scene of sceneModule.scenes ?? []) {
      scenes.push({ ...scene, name: `${path.basename(fileName, '.ts')}/${scene.name}` });
    }
  }
  if (filters.length === 0) return scenes;
  return scenes.filter(({ name }) => filters.some((filter) => name.includes(filter)));
}

function createCaptureFunction({ page, setScreenSize }: Preview): CaptureFunction {
  return async (name, { isMain = false } = {}) => {
    for (const size of isMain ? (['phone', 'small', 'tablet'] as const) : (['phone'] as const)) {
      await setScreenSize(size);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, size, `${name}.png`) });
      console.log(`  screenshots/${size}/${name}.png`);
    }
    await setScreenSize('phone');
  };
}

async function runScene(browser: Browser, scene: Scene): Promise<void> {
  const app = await openPreview(browser, scene);
  const capture = createCaptureFunction(app);
  app.page.on('console', (message) => {
    if (message.type() === 'error') console.log(`  console.error: ${message.text()}`);
  });
  try {
    await scene.run(app, capture);
  } catch (error) {
    await capture(`failed-${scene.name.replace(/\W+/g, '-')}`);
    throw error;
  } finally {
    app.uncaughtErrors.forEach((error) => console.log(`  uncaught: ${error.message}`));
    await app.close();
  }
}

function reportFailure(error: Error): void {
  console.error(error);
  process.exitCode = 1;
}

async function captureScreenshots(): Promise<void> {
  const { positionals: filters } = parseArgs({ allowPositionals: true });
  const scenes = await loadScenes(filters);
  if (scenes.length === 0) throw new Error(`No scene matches "${filters.join('" or "')}".`);

  await using browser = await launchChromium();
  const stopServers = await providePreviewServers();
  for (const scene of scenes) {
    console.log(scene.name);
    await runScene(browser, scene).catch(reportFailure);
  }
  await stopServers();
}

captureScreenshots().catch(reportFailure);
