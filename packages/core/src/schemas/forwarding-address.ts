import { z } from 'zod';

export const forwardingAddressSchema = z.object({
  address: z.string().nullable().describe('null if this server receives no email'),
});
export type ForwardingAddress = z.infer<typeof forwardingAddressSchema>;
