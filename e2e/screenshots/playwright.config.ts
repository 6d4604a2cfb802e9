import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  portrait: { width: 820, height: 1180 },
  landscape: { width: 1180, height: 820 },
};

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 300_000,
  projects: Object.entries(VIEWPORTS).flatMap(([name, viewport]) =>
    (['light', 'dark'] as const).map(colorScheme => ({
      name: `${name}-${colorScheme}`,
      use: { viewport, colorScheme },
    })),
  ),
});
