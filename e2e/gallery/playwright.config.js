import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config.js';
import { PROJECTS } from './variants.js';

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  outputDir: '../../test-results',
  globalSetup: '../support/globalSetup.js',
  projects: PROJECTS,
});
