import type { z } from 'zod';
import { StartupError } from './errors.ts';

/** An empty variable counts as unset. The error names variables, never their values. */
export function parseEnvironment<Configuration>(
  schema: z.ZodType<Configuration>,
  environment = process.env,
): Configuration {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const issueMessages = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid configuration. ${issueMessages.join('; ')}.`);
}
