import { errorCode } from './startup-error';

/** An error's kind and place, for the log. Its message is left out: database errors quote what users said. */
export function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return 'Unknown failure';
  const sqlState = /Code: `(\w{5})`/.exec(error.message)?.[1];
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ {4}at .*$/gm) ?? [];
  return [[error.name, errorCode(error), sqlState].filter(Boolean).join(' '), ...frames].join('\n');
}
