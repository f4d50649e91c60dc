import { parseCommandLine } from '@corporate-card/server/features/operator/command-line';

/** Runs `npm run operator -- ...args` in the test's process, and returns the output. */
export async function runCommand(server, ...args) {
  const { command, values } = parseCommandLine(args);
  return command.run(server.context, values);
}
