// Runs in each process of a worker pool, before its first task.

// A terminal or a service manager signals the whole process group. The parent's shutdown needs the task's result.
process.on('SIGINT', () => undefined);
process.on('SIGTERM', () => undefined);

process.on('disconnect', () => process.exit());
