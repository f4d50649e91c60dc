import { MAX_EMAIL_LENGTH } from './limits.ts';

export const MAX_INVITEE_COUNT = 100;
export const MAX_PERSON_NAME_LENGTH = 60;

const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

const WORD_PATTERN = /[^\s,;<>()[\]"]+/g;
// Zero-width and direction marks, which mail programs and web pages put around copied addresses.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2060]/g;
const MISSING_AT_SIGN_PATTERN = /\S\.[a-z]{2,}$/i;
const HEADER_LABEL_PATTERN = /^\w+:/;
const QUOTED_TEXT_PATTERN = /^['‘“„](.*)['’”“]$/;
const HEADER_ROW_PATTERN = /(^|[\t,;])\s*e-?mail\b[^.@]*$/i;

export interface EmailListEntry {
  email: string;
  firstName: string;
  lastName: string;
}

export interface EmailList {
  /** Lower case, in input order, without duplicates. The names are empty unless the text gives them. */
  entries: EmailListEntry[];
  /** Text that is probably a mistyped address. */
  invalidEntries: string[];
}

/** Parses `Tom Neumann` and `Neumann, Tom`, with or without quotes and a header label such as `To:`. */
function parseDisplayName(text: string): Omit<EmailListEntry, 'email'> {
  const name = text
    .replace(/"|\(.*\)/g, '')
    .replace(/^[\s,;>]+/, '')
    .replace(HEADER_LABEL_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(QUOTED_TEXT_PATTERN, '$1');
  const commaIndex = name.indexOf(',');
  const spaceIndex = name.lastIndexOf(' ');
  if (name.includes('@') || name.length > MAX_PERSON_NAME_LENGTH) return { firstName: '', lastName: '' };
  if (commaIndex >= 0) {
    return { firstName: name.slice(commaIndex + 1).trim(), lastName: name.slice(0, commaIndex).trim() };
  }
  if (spaceIndex < 0) return { firstName: name, lastName: '' };
  return { firstName: name.slice(0, spaceIndex), lastName: name.slice(spaceIndex + 1) };
}

function isInQuotedName(line: string, index: number): boolean {
  return /^[^",;<]*"\s*</.test(line.slice(index));
}

function parseLine(line: string): EmailList {
  if (!line.includes('@')) return { entries: [], invalidEntries: [line] };

  const list: EmailList = { entries: [], invalidEntries: [] };
  let nameStartIndex = 0;
  for (const { 0: word, index } of line.matchAll(WORD_PATTERN)) {
    if (isInQuotedName(line, index)) continue;
    const email = word.replace(/^(mailto:|['‘“„])|['’”“.:]$/gi, '').toLowerCase();
    if (email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)) {
      const displayName = line[index - 1] === '<' ? line.slice(nameStartIndex, index - 1) : '';
      list.entries.push({ email, ...parseDisplayName(displayName) });
    } else if (word.includes('@') || MISSING_AT_SIGN_PATTERN.test(word)) {
      list.invalidEntries.push(word);
    } else {
      continue;
    }
    nameStartIndex = index + word.length;
  }
  return list;
}

/**
 * Extracts the addresses from pasted text: separated by commas, semicolons, spaces or lines, written as
 * `Name <address>`, or copied from a spreadsheet, whose header row and other columns are ignored.
 */
export function parseEmailList(text: string): EmailList {
  const lists = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => /[^\s,;]/.test(line) && (line.includes('@') || !HEADER_ROW_PATTERN.test(line)))
    .map(parseLine);

  const entriesByEmail = new Map<string, EmailListEntry>();
  for (const entry of lists.flatMap((list) => list.entries)) {
    if (!entriesByEmail.get(entry.email)?.firstName) entriesByEmail.set(entry.email, entry);
  }
  return {
    entries: [...entriesByEmail.values()],
    invalidEntries: [...new Set(lists.flatMap((list) => list.invalidEntries))],
  };
}
