import { readFile } from 'node:fs/promises';
import { parsePerksFile } from '@corporate-card/server/features/perks/parse-perks-file';
import { importPerks } from '@corporate-card/server/features/perks/perks';
import type { DevServer } from '../dev-server.ts';

export async function importDemoPerks({ context, clock }: DevServer): Promise<void> {
  const perks = parsePerksFile(await readFile(new URL('perks.json', import.meta.url)));
  await importPerks(context.database, perks, clock.now());
}
