import { z } from 'zod';
import { roleSchema, userStatusSchema } from './accounts.ts';
import { instantSchema, pageQuerySchema, searchSchema } from './primitives.ts';

export const employeeSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  fullName: z.string().describe('Empty until an invited employee has accepted'),
  displayName: z.string().describe('fullName, or email while that is empty'),
  role: roleSchema,
  status: userStatusSchema,
  isInvitationExpired: z.boolean().describe('The invitee needs a resent invitation'),
  cardCount: z.int().describe('Cards that are not terminated'),
  spentThisPeriodMinor: z.int().describe('Settled spend plus holds on all cards'),
  missingReceiptCount: z.int(),
  nextReminderAt: instantSchema.nullable().describe('null when a reminder can be sent now'),
});
export type Employee = z.infer<typeof employeeSchema>;

export const listEmployeesQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  status: userStatusSchema.optional(),
});
export type ListEmployeesQuery = z.infer<typeof listEmployeesQuerySchema>;

export const updateEmployeeSchema = z.strictObject({
  status: userStatusSchema.exclude(['invited']).optional(),
  role: roleSchema.optional(),
});
export type UpdateEmployeeInput = z.infer<typeof updateEmployeeSchema>;
