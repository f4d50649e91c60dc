import { parseArgs } from 'node:util';
import { DomainError } from '../../errors.ts';
import { OPERATOR_COMMANDS } from './command-list.ts';
import type { OperatorCommand } from './operator-command.ts';

function formatUsage({ name, parameters, options }: OperatorCommand): string {
  const parameterTexts = parameters.map((parameter) => `<${parameter}>`);
  const optionTexts = options.map((option) => `[--${option} <value>]`);
  return [name, ...parameterTexts, ...optionTexts].join(' ');
}

export function formatHelp(): string {
  const commandTexts = OPERATOR_COMMANDS.map(
    (command) => `  ${formatUsage(command)}\n      ${command.description}`,
  );
  return ['Usage: npm run operator -- <command>', '', ...commandTexts].join('\n');
}

function createUsageError(command: OperatorCommand, reason: string): DomainError {
  return new DomainError('validation_failed', `${reason}. Usage: ${formatUsage(command)}`);
}

function parseArguments(command: OperatorCommand, args: string[]) {
  const options = Object.fromEntries(command.options.map((option) => [option, { type: 'string' } as const]));
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    // Later sentences of Node's message explain the `--` separator, which npm has already consumed.
    throw createUsageError(command, (error as Error).message.replace(/\.\s.*/s, ''));
  }
}

export function parseCommandLine([name, ...args]: string[]): {
  command: OperatorCommand;
  values: Record<string, string>;
} {
  const command = OPERATOR_COMMANDS.find((candidate) => candidate.name === name);
  if (!command) {
    const names = OPERATOR_COMMANDS.map((candidate) => candidate.name).join(', ');
    throw new DomainError('validation_failed', `Unknown command "${String(name)}"; expected one of ${names}`);
  }

  const { values: options, positionals } = parseArguments(command, args);
  const { parameters } = command;
  if (positionals.length !== parameters.length) {
    const reason = `Expected ${parameters.length} argument(s), received ${positionals.length}; quote a value that contains spaces`;
    throw createUsageError(command, reason);
  }
  const parameterEntries = parameters.map((parameter, index) => [parameter, positionals[index]]);
  const values = Object.fromEntries([...parameterEntries, ...Object.entries(options)]) as Record<
    string,
    string
  >;
  return { command, values };
}
