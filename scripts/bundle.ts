import { execFileSync, execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundle';
const MAX_BYTECODE_SIZE_MB = 12;

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => /^(dev|test|e2e|bench)[\\/]/.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`release bundle includes ${developmentSources.join(', ')}`);
  }
}

/** Bundles as a release build does, with Metro and then the Hermes compiler. */
function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  execSync(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${OUTPUT_DIRECTORY}/${platform}`,
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  assertNoDevelopmentSources(`${bundlePath}.map`);

  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`;
  execFileSync(
    compilerPath,
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const sizeMb = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(1)} MB`);
  if (sizeMb > MAX_BYTECODE_SIZE_MB) {
    throw new RangeError(`bytecode must be at most ${MAX_BYTECODE_SIZE_MB} MB, got ${sizeMb}`);
  }
}

// These bundles are checked and measured, never shipped, so any HTTPS address serves.
process.env.AIM36_API_URL ??= 'https://api.example.com';

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
