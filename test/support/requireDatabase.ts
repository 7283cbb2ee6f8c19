import { checkDatabaseServer } from '../../dev/database/databases';
import { DatabaseSetupError } from '../../dev/database/setupError';

/** Jest's global setup: prints the fix once, without a stack trace. */
export default async function requireDatabase(): Promise<void> {
  try {
    await checkDatabaseServer();
  } catch (error) {
    if (!(error instanceof DatabaseSetupError)) {
      throw error;
    }
    console.error(`\n${error.message}\n`);
    process.exit(1);
  }
}
