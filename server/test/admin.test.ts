import { TestMailbox } from '../../dev/client/testMailbox';
import { findMailbox } from '../src/mailboxes/findMailbox';
import { expectError } from './support/expectError';
import { ProcessRunner } from './support/processes';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let runner: ProcessRunner;

beforeAll(() => {
  runner = new ProcessRunner(backend);
});
afterAll(() => runner.dispose());

function importRows(rows: string[]) {
  const path = runner.writeFile(
    'directory.csv',
    ['safeId,name,kind', ...rows].join('\n'),
  );
  return runner.runAdmin('directory', 'import', path);
}

test('--help lists the commands', async () => {
  expect(await runner.runAdmin('--help')).toMatchObject({
    exitCode: 0,
    stdout: expect.stringMatching(/directory .*certificate .*mailbox /s),
  });
});

test('an imported mailbox can log in once its certificate is added', async () => {
  const credentials = backend.issueCredentials();
  const pemPath = runner.writeFile('weiss.pem', credentials.certificatePem);

  await importRows(['DE.weiss,Anna Weiß,lawyer']);
  await runner.runAdmin('certificate', 'add', 'DE.weiss', pemPath);

  const session = await new TestMailbox(
    backend.url,
    'DE.weiss',
    credentials,
  ).signIn();
  expect(session.mailbox.displayName).toBe('Anna Weiß');
});

test('a long import reports its progress', async () => {
  const rows = Array.from(
    { length: 5_001 },
    (_, index) => `DE.${index},Name,lawyer`,
  );

  expect(await importRows(rows)).toEqual({
    exitCode: 0,
    stdout: 'Mailboxes created: 5001, updated: 0, unchanged or closed: 0\n',
    stderr: '5000 of 5001 rows\n',
  });
});

test('one invalid row prevents the whole import', async () => {
  const result = await importRows([
    'DE.valid,Name,lawyer',
    'DE.invalid,Name,judge',
  ]);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Line 3, column kind, value "judge"'),
  });
  expect(await findMailbox(backend.context, 'DE.valid')).toBeUndefined();
});

test('mailbox show prints the mailbox and its certificates', async () => {
  const { safeId, credentials } = await backend.createMailbox({
    name: 'Jörg Roth',
  });

  const { stdout } = await runner.runAdmin('mailbox', 'show', safeId);

  expect(stdout).toMatch(/Name: +Jörg Roth\n.*Status: +reachable\n/s);
  expect(stdout).toMatch(
    new RegExp(`${credentials.fingerprint}\n.*Status: +valid\n`, 's'),
  );
});

test('mailbox close prints the closed mailbox', async () => {
  const { safeId } = await backend.createMailbox();

  expect((await runner.runAdmin('mailbox', 'close', safeId)).stdout).toMatch(
    /Status: +closed/,
  );
});

test("certificate revoke accepts openssl's fingerprint notation", async () => {
  const mailbox = await backend.createMailbox();
  const fingerprint = mailbox.credentials.fingerprint
    .toUpperCase()
    .match(/../g)!
    .join(':');

  await runner.runAdmin('certificate', 'revoke', fingerprint);

  expectError(await mailbox.request('GET', '/folders'), 'certificate_revoked');
});

test.each([
  ['mailbox close DE.unknown', 'No mailbox has the SAFE-ID DE.unknown'],
  ['certificate revoke abc', 'No certificate has the SHA-256 fingerprint abc'],
  ['directory import missing.csv', 'Cannot read the directory file'],
])('%s exits with 1 and the cause', async (command, cause) => {
  expect(await runner.runAdmin(...command.split(' '))).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(cause),
  });
});
