import { execFileSync } from 'node:child_process';

/** The browser tests run against the production build. Vitest's own NODE_ENV would select React's development build. */
export default function buildWebApp() {
  execFileSync('npm', ['run', 'build', '--workspace', 'apps/web'], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
}
