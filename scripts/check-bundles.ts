import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks the release bundles that `expo export` wrote to dist/.

const MAX_BUNDLE_BYTES = 6_000_000;
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;

function checkBundle(platform: string): void {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${bundleDirectory} must contain a Hermes bundle`);
  const bundlePath = path.join(bundleDirectory, fileName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.ts')) {
    throw new Error(`The sources of ${bundlePath} must include the release entry /index.ts`);
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`${bundlePath} must not contain ${unshippedSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`${bundlePath} must have at most ${MAX_BUNDLE_BYTES} bytes, has ${size}`);
  }
  console.log(`${platform}: ${size} bytes, ${sources.length} sources, none from dev/ or test/`);
}

['ios', 'android'].forEach(checkBundle);
