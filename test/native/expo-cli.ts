import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const EXPO_CLI_PATH = createRequire(path.join(APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');
const CONFIGURATION_ENTRIES = ['app.config.ts', 'package.json', 'assets', 'plugins'];

/** Returns the directory of a copy, so that a prebuild leaves a developer's ios and android directories alone. */
export async function copyAppConfiguration() {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'corporate-card-prebuild-'));
  for (const name of CONFIGURATION_ENTRIES) {
    await cp(path.join(APP_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(path.join(APP_DIRECTORY, '../../node_modules'), path.join(projectDirectory, 'node_modules'));
  return projectDirectory;
}

/** Runs the Expo CLI without network access, with the settings of a production build. */
export async function runExpoCommand(commandArguments, projectDirectory = APP_DIRECTORY, settings = {}) {
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: 'https://cards.example',
      ...settings,
    },
  });
  return stdout;
}
