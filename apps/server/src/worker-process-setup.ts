// Runs in each process of a worker pool, before its first task.
import { getPriority, setPriority } from 'node:os';

const NICENESS = 5;

// Authorizations take precedence over decoding and rendering. Only a privileged process may raise its priority.
setPriority(Math.max(getPriority(), NICENESS));

// A terminal or a service manager signals the whole process group. The parent's shutdown needs the task's result.
process.on('SIGINT', () => undefined);
process.on('SIGTERM', () => undefined);

process.on('disconnect', () => process.exit());
