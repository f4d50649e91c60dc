import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
const EXPO_CLI_PATH = createRequire(path.join(APP_DIRECTORY, 'package.json')).resolve('expo/bin/cli');

/** Runs the Expo CLI without network access, with the settings of a production build. */
export async function runExpoCommand(commandArguments, projectDirectory = APP_DIRECTORY) {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_PROFILE: 'production',
      EXPO_PUBLIC_API_URL: 'https://cards.example',
    },
  });
}
