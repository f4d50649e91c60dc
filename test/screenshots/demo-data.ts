import { getDemoEmail } from '@corporate-card/dev/demo/employees';

export function getDemoUser({ context }, firstName) {
  return context.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', getDemoEmail({ firstName }))
    .executeTakeFirstOrThrow();
}
