import { inspect } from 'node:util';

import { DatabaseError } from 'pg';

import { isDatabaseUnavailable } from './database/pool';
import { OperatorError } from './operatorError';

function describeFatalError(error: NodeJS.ErrnoException): string {
  if (error.syscall === 'listen') {
    return `Cannot listen on HOST and PORT: ${error.message}`;
  }
  if (isDatabaseUnavailable(error)) {
    return `PostgreSQL at DATABASE_URL is unavailable: ${error.message || error.code}`;
  }
  if (error instanceof DatabaseError) {
    return `PostgreSQL at DATABASE_URL refused: ${error.message}`;
  }
  return error instanceof OperatorError ? error.message : inspect(error);
}

/** Prints why the server or an admin command failed, and sets the exit code. */
export function reportFatalError(error: unknown): void {
  process.stderr.write(`${describeFatalError(error as Error)}\n`);
  process.exitCode = 1;
}
