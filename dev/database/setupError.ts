/** Its message tells the developer what to run; print it without a stack. */
export class DatabaseSetupError extends Error {
  override readonly name = 'DatabaseSetupError';
}

const SUPERUSER_PSQL =
  process.platform === 'linux' ? 'sudo -u postgres psql' : 'psql postgres';

function describeFix(error: Error, url: URL): string[] | null {
  const role = decodeURIComponent(url.username);
  const database = decodeURIComponent(url.pathname.slice(1));
  const createLogin = [
    `  ${SUPERUSER_PSQL} -c "create role siegelpost login createdb password 'siegelpost'" -c "create database siegelpost owner siegelpost"`,
    `  export DATABASE_URL=postgres://siegelpost:siegelpost@${url.host}/siegelpost`,
  ];
  // pg reports a missing password itself, without an SQLSTATE.
  const code = error.message.startsWith('SASL')
    ? '28P01'
    : (error as NodeJS.ErrnoException).code;

  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOTFOUND':
    case 'ENOENT':
      return [
        `No PostgreSQL server accepts connections at ${url.host}. Start it:`,
        '  Linux: sudo service postgresql start',
        '  macOS: brew services start postgresql',
        'Or name another server: export DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE',
      ];
    case '28000':
      return [
        `PostgreSQL at ${url.host} refuses the role "${role}": ${error.message}. Create a role and name it in DATABASE_URL:`,
        ...createLogin,
      ];
    case '28P01':
      return [
        `PostgreSQL at ${url.host} needs the correct password of the role "${role}". Put it into DATABASE_URL, or create a role:`,
        ...createLogin,
      ];
    case '42501':
      return [
        `The role "${role}" lacks a privilege: ${error.message}. Grant it:`,
        `  ${SUPERUSER_PSQL} -c 'alter role "${role}" createdb'`,
      ];
    case '3D000':
      return [
        `The database "${database}" does not exist. Create it:`,
        `  ${SUPERUSER_PSQL} -c 'create database "${database}" owner "${role}"'`,
      ];
    default:
      return null;
  }
}

/** Returns `error` itself unless it has a known fix. */
export function explainDatabaseError(error: unknown, url: URL): unknown {
  const lines = describeFix(error as Error, url);
  return lines
    ? new DatabaseSetupError(lines.join('\n'), { cause: error })
    : error;
}

export function createOwnershipError(
  role: string,
  database: string,
): DatabaseSetupError {
  return new DatabaseSetupError(
    `The role "${role}" may not create tables in the database "${database}". Make it the owner:\n` +
      `  ${SUPERUSER_PSQL} -c 'alter database "${database}" owner to "${role}"'`,
  );
}
