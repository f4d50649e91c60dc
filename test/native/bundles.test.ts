import { glob, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpoCommand } from './expo-cli.ts';

const EXPORT_TIMEOUT_MS = 600_000;
const MAX_BUNDLE_SIZE_BYTES = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'corporate-card-export-'));
  // As in a store build, the debug information goes into the source map instead of the bytecode.
  await runExpoCommand(['export', '--source-maps', '--output-dir', outputDirectory]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  async function readOutputFile(extension) {
    const [filePath] = await Array.fromAsync(
      glob(`${outputDirectory}/_expo/static/js/${platform}/*.${extension}`),
    );
    return readFile(filePath);
  }

  async function listSourcePaths() {
    return JSON.parse(await readOutputFile('hbc.map')).sources;
  }

  test('is Hermes bytecode', async () => {
    const bundle = await readOutputFile('hbc');

    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('has at most 6 MB', async () => {
    const bundle = await readOutputFile('hbc');

    expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_SIZE_BYTES);
  });

  test("holds no project code but the app's and the core package's", async () => {
    const projectPaths = (await listSourcePaths()).filter(
      (source) => /\.tsx?$/.test(source) && !source.includes('node_modules'),
    );

    expect(projectPaths).toContain('/apps/mobile/src/native/native-services.ts');
    expect(
      projectPaths.filter((source) => !/^\/(apps\/mobile\/(src\/|index)|packages\/core\/src\/)/.test(source)),
    ).toEqual([]);
  });

  test('holds neither zod nor react-native-web', async () => {
    const sourcePaths = await listSourcePaths();

    expect(sourcePaths.filter((source) => /node_modules\/(zod|react-native-web)\//.test(source))).toEqual([]);
  });
});
