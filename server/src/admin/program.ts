import { Command } from 'commander';

import {
  addCertificate,
  revokeCertificate,
} from '../certificates/certificates';
import { closeContext, openContext, type ServerContext } from '../context';
import { closeMailbox } from '../mailboxes/closeMailbox';
import { importMailboxes } from '../mailboxes/importMailboxes';
import { readOperatorFile, readSettings } from '../settings';
import { describeCertificate, describeMailbox } from './describeMailbox';
import { parseDirectoryFile } from './directoryFile';

/** Runs `command` on the migrated database and prints its result. */
async function runCommand(
  command: (context: ServerContext) => Promise<string>,
): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    process.stdout.write(`${await command(context)}\n`);
  } finally {
    await closeContext(context);
  }
}

async function importDirectory(
  context: ServerContext,
  path: string,
  encoding: string,
): Promise<string> {
  const bytes = readOperatorFile(path, 'the directory file');
  const { records, ignoredColumns } = parseDirectoryFile(bytes, encoding);
  if (ignoredColumns.length > 0) {
    process.stderr.write(
      `Ignoring unknown columns: ${ignoredColumns.join(', ')}\n`,
    );
  }
  const result = await importMailboxes(context, records, processedCount => {
    if (processedCount < records.length) {
      process.stderr.write(`${processedCount} of ${records.length} rows\n`);
    }
  });
  return `Mailboxes created: ${result.createdCount}, updated: ${result.updatedCount}, unchanged or closed: ${result.unchangedCount}`;
}

function addDirectoryCommands(directory: Command): void {
  directory
    .command('import')
    .summary('create or update mailboxes from a CSV file, all rows or none')
    .description(
      'Creates or updates mailboxes, all rows or none. Required columns: safeId, name, kind (court, lawyer, firm, notary or authority). Optional columns: firm, street, postcode, city, ownerName.',
    )
    .argument('<file>', 'CSV file, separated by commas, semicolons or tabs')
    .option('--encoding <name>', 'such as windows-1252 or utf-16le', 'utf-8')
    .action((path: string, { encoding }: { encoding: string }) =>
      runCommand(context => importDirectory(context, path, encoding)),
    );
}

function addCertificateCommands(certificate: Command): void {
  certificate
    .command('add')
    .description('let a certificate open a mailbox')
    .argument('<safe-id>', "the mailbox's SAFE-ID")
    .argument('<file>', "PEM file with the holder's certificate")
    .action((safeId: string, path: string) =>
      runCommand(async context => {
        const pem = readOperatorFile(path, 'the certificate file');
        const added = await addCertificate(context, safeId, pem);
        return describeCertificate(context, added);
      }),
    );
  certificate
    .command('revoke')
    .description("end a certificate's access to all mailboxes, permanently")
    .argument('<fingerprint>', 'SHA-256 in hex, as "mailbox show" prints it')
    .action((fingerprint: string) =>
      runCommand(async context => {
        const revoked = await revokeCertificate(context, fingerprint);
        return describeCertificate(context, revoked);
      }),
    );
}

function addMailboxCommands(mailbox: Command): void {
  mailbox
    .command('show')
    .description('print a mailbox with its certificates')
    .argument('<safe-id>', "the mailbox's SAFE-ID")
    .action((safeId: string) =>
      runCommand(context => describeMailbox(context, safeId)),
    );
  mailbox
    .command('close')
    .description('stop a mailbox from sending and receiving, permanently')
    .argument('<safe-id>', "the mailbox's SAFE-ID")
    .action((safeId: string) =>
      runCommand(async context => {
        await closeMailbox(context, safeId);
        return describeMailbox(context, safeId);
      }),
    );
}

export function createProgram(): Command {
  const program = new Command('npm run admin --')
    .description(
      'Administers Siegelpost. Needs DATABASE_URL, DATA_KEY and TRUSTED_CA_FILE, like the server.',
    )
    .showHelpAfterError();
  addDirectoryCommands(
    program.command('directory').description('import mailboxes'),
  );
  addCertificateCommands(
    program.command('certificate').description('add or revoke a certificate'),
  );
  addMailboxCommands(
    program.command('mailbox').description('show or close a mailbox'),
  );
  return program;
}
