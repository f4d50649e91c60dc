import type { Feature } from '../../feature.ts';
import { defineJob } from '../../jobs/definitions.ts';
import { approvalEmailTopic, sendApprovalEmail } from './approval-email.ts';

// A command has only the database, so a worker sends its emails.
export const operatorFeature: Feature = {
  jobs: [defineJob({ name: 'send-approval-email', topic: approvalEmailTopic, run: sendApprovalEmail })],
};
