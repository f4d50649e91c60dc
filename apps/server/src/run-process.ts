import closeWithGrace from 'close-with-grace';
import { StartupError } from './errors.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

type StopProcess = () => Promise<void>;

/** Runs an entry point: prints a StartupError as one line, and calls the returned callback on SIGINT or SIGTERM. */
export async function runProcess(startProcess: () => Promise<StopProcess>): Promise<void> {
  let stopProcess: StopProcess | undefined;
  // Registered first, because a signal can arrive as soon as startProcess has reported that it is ready.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) console.error(error);
    await stopProcess?.();
  });
  try {
    stopProcess = await startProcess();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
