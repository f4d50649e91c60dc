import type { ServerContext } from '../../context.ts';

export type OperatorContext = Pick<ServerContext, 'database' | 'clock' | 'liveEvents'>;

export interface OperatorCommand<Parameter extends string = string, Option extends string = string> {
  name: string;
  description: string;
  /** Required positional arguments. */
  parameters: readonly Parameter[];
  /** Optional `--name <value>` arguments. */
  options: readonly Option[];
  /** Returns the text to print. Throws DomainError to fail with a one-line message. */
  run(
    context: OperatorContext,
    values: Record<Parameter, string> & Partial<Record<Option, string>>,
  ): Promise<string>;
}

export function defineCommand<const Parameter extends string, const Option extends string>(
  command: OperatorCommand<Parameter, Option>,
): OperatorCommand {
  return command;
}
