import path from 'node:path';
import accounts from '../../dev/accounts.json';
import {PROJECT_DIRECTORY} from './environment';
import {test as base, expect} from './fixtures';

/** Messages that only a browser produces. */
const IGNORED_MESSAGES = [
  // Chromium logs the requests that the error and offline scenes make fail.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // react-native-web has no native animation driver.
  /`useNativeDriver` is not supported/,
  // React Navigation passes this prop, which react-native-web deprecates.
  /props\.pointerEvents is deprecated/,
];

interface SceneFixtures {
  /** Writes screenshots/<project>/<name>.png once two consecutive frames are equal. */
  capture(name: string, options?: {isAnimated: boolean}): Promise<void>;
}

/** A scene fails on any console warning or uncaught error. */
export const test = base.extend<SceneFixtures>({
  page: async ({page}, provide) => {
    const warnings: string[] = [];
    page.on('pageerror', error => warnings.push(error.message));
    page.on('console', message => {
      const isWarning = ['warning', 'error'].includes(message.type());
      const text = message.text();
      if (isWarning && !IGNORED_MESSAGES.some(pattern => pattern.test(text))) {
        warnings.push(text);
      }
    });

    await provide(page);

    expect(warnings).toEqual([]);
  },

  capture: async ({page}, provide, {project}) => {
    const outputDirectory = path.join(
      PROJECT_DIRECTORY,
      'screenshots',
      project.name,
    );
    await provide(async (name, options) => {
      await expect(async () => {
        const previousFrame = await page.screenshot();
        const frame = await page.screenshot({
          path: path.join(outputDirectory, `${name}.png`),
        });
        expect(options?.isAnimated || frame.equals(previousFrame)).toBe(true);
      }).toPass({timeout: 20_000});
    });
  },
});

export {accounts, expect};
