import { forwardingAddressSchema } from '@corporate-card/core/schemas/forwarding-address';
import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { getForwardingAddress, replaceForwardingAddress } from './forwarding-addresses.ts';
import { sendRejectionEmail } from './rejection-email.ts';
import { emailRejectedTopic } from './rejections.ts';

const ROUTE_OPTIONS = { schema: { response: { 200: forwardingAddressSchema } } };

export const inboundEmailFeature: Feature = {
  registerRoutes(api, context) {
    api.get('/me/forwarding-address', ROUTE_OPTIONS, ({ actor }) =>
      getForwardingAddress(context, actor.userId),
    );

    api.post('/me/forwarding-address/replace', ROUTE_OPTIONS, ({ actor }) =>
      replaceForwardingAddress(context, actor),
    );
  },

  jobs: [defineJob({ name: 'send-rejection-email', topic: emailRejectedTopic, run: sendRejectionEmail })],
};
