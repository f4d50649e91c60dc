import type { TestServer } from './server.ts';

export function advanceClock({ clock }: TestServer, durationMs: number) {
  clock.set(new Date(clock.now().getTime() + durationMs));
}
