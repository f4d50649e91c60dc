import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { DomainError } from '../../../errors.ts';
import { parsePerksFile } from '../../perks/parse-perks-file.ts';
import { importPerks } from '../../perks/perks.ts';
import { defineCommand } from '../operator-command.ts';

const MAX_FILE_SIZE_BYTES = 2 * 1024 * 1024;

async function readPerksFile(file: string): Promise<Buffer> {
  // npm runs a script in the project's root directory and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', file);
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new DomainError('not_found', `file: ${filePath} is not a file`);
  if (stats.size > MAX_FILE_SIZE_BYTES) {
    throw new DomainError(
      'file_too_large',
      `file: Expected at most ${MAX_FILE_SIZE_BYTES} bytes, received ${stats.size}`,
    );
  }
  return readFile(filePath);
}

export const importPerksCommand = defineCommand({
  name: 'import-perks',
  description: 'Replaces the perk catalogue with the content of a JSON file.',
  parameters: ['file'],
  options: [],
  async run({ database, clock }, { file }) {
    const perks = parsePerksFile(await readPerksFile(file));
    const removedIds = await importPerks(database, perks, clock.now());
    const removals = removedIds.length > 0 ? `; removed ${removedIds.join(', ')}` : '';
    return `Imported ${perks.length} perk(s)${removals}`;
  },
});
