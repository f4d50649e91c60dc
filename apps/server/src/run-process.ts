import closeWithGrace from 'close-with-grace';
import { StartupError } from './errors.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point: prints a StartupError as one line, and calls the returned function on SIGINT or SIGTERM. */
export async function runProcess(startProcess: () => Promise<() => Promise<void>>): Promise<void> {
  try {
    const stopProcess = await startProcess();
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
      if (error) console.error(error);
      await stopProcess();
    });
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
