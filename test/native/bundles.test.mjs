import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const PLATFORMS = ['ios', 'android'];
const MODULES_MISSING_FROM_EXPO_GO =
  /node_modules\/(@notifee|@react-native-google-signin|@sentry)\//;

const repositoryRoot = fileURLToPath(new URL('../..', import.meta.url));

/** Exports a project's Hermes bundles. Returns the paths of each bundle's modules, by platform. */
function exportBundles(projectDirectory) {
  // Expo writes only inside the project.
  mkdirSync(path.join(projectDirectory, 'dist'), { recursive: true });
  const outputDirectory = mkdtempSync(path.join(projectDirectory, 'dist', 'native-'));
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', outputDirectory],
    { cwd: projectDirectory, stdio: 'pipe', env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const modules = PLATFORMS.map((platform) => [platform, listModules(outputDirectory, platform)]);
  rmSync(outputDirectory, { recursive: true });
  return Object.fromEntries(modules);
}

function listModules(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapFile = readdirSync(bundleDirectory).find((file) => file.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, mapFile), 'utf8')).sources;
}

describe('the production entry', () => {
  let modules;
  before(() => {
    modules = exportBundles(repositoryRoot);
  });

  for (const platform of PLATFORMS) {
    test(`bundles the app for ${platform}`, () => {
      assert.ok(modules[platform].includes('/src/register-app.tsx'));
    });

    test(`bundles no dev, test or server code for ${platform}`, () => {
      const forbiddenModules = modules[platform].filter((file) =>
        /^\/(dev|test|e2e|server)\//.test(file),
      );
      assert.deepEqual(forbiddenModules, []);
    });
  }
});

describe('the dev entry', () => {
  let modules;
  before(() => {
    modules = exportBundles(path.join(repositoryRoot, 'dev'));
  });

  for (const platform of PLATFORMS) {
    test(`bundles no native module that Expo Go lacks for ${platform}`, () => {
      const missingModules = modules[platform].filter((file) =>
        MODULES_MISSING_FROM_EXPO_GO.test(file),
      );
      assert.deepEqual(missingModules, []);
    });
  }
});
