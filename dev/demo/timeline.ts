import type { AdjustableClock } from '../adjustable-clock.ts';

export interface TimelineStep {
  timeMs: number;
  runStep: () => Promise<unknown>;
}

/** Runs the steps in order of time with the clock set to that time. Steps after `endMs` are skipped. */
export async function runTimeline(
  clock: AdjustableClock,
  steps: TimelineStep[],
  endMs: number,
): Promise<void> {
  const pastSteps = steps
    .filter((step) => step.timeMs <= endMs)
    .sort((left, right) => left.timeMs - right.timeMs);
  for (const { timeMs, runStep } of pastSteps) {
    clock.set(new Date(timeMs));
    await runStep();
  }
}
