import { z } from 'zod';

export const reminderResultSchema = z.object({
  remindedCount: z.int(),
  skippedCount: z.int().describe('Employees with missing receipts who were reminded in the last 24 hours'),
});
export type ReminderResult = z.infer<typeof reminderResultSchema>;
