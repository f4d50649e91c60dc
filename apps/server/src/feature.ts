import type { ServerContext } from './context.ts';
import type { Api } from './http/api.ts';
import type { Job, Schedule } from './jobs/definitions.ts';

export interface Feature {
  registerRoutes?: (api: Api, context: ServerContext) => void | Promise<void>;
  jobs?: Job[];
  schedules?: Schedule[];
}
