import {
  createTemporaryDatabase,
  prepareDevelopmentDatabase,
  runQuery,
  type TemporaryDatabase,
} from '../../dev/database/databases';
import { explainDatabaseError } from '../../dev/database/setupError';

test.each([
  ['no server', { code: 'ECONNREFUSED' }, 'service postgresql start'],
  ['a missing role', { code: '28000' }, 'create role siegelpost'],
  ['a wrong password', { code: '28P01' }, 'password of the role "anna"'],
  [
    'a missing password',
    { message: 'SASL: no password' },
    'export DATABASE_URL=',
  ],
  ['a missing privilege', { code: '42501' }, 'alter role "anna" createdb'],
])('the error for %s has its fix', (_description, fields, fix) => {
  const error = Object.assign(new Error(), fields);

  const explained = explainDatabaseError(
    error,
    new URL('postgres://anna@127.0.0.1/mail'),
  );

  expect((explained as Error).message).toContain(fix);
});

describe('prepareDevelopmentDatabase with DATABASE_URL', () => {
  let database: TemporaryDatabase;

  function prepareDatabase(url: string) {
    jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: url });
    return prepareDevelopmentDatabase('unused');
  }

  beforeEach(async () => {
    database = await createTemporaryDatabase();
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await database.drop();
  });

  test('accepts an empty database', async () => {
    expect(await prepareDatabase(database.url)).toBe(database.url);
  });

  test('explains how to create a missing database', async () => {
    const url = database.url.replace(database.name, `${database.name}_missing`);

    await expect(prepareDatabase(url)).rejects.toThrow('create database');
  });

  test("refuses another application's database", async () => {
    await runQuery(database.url, 'create table invoices ()');

    await expect(prepareDatabase(database.url)).rejects.toThrow(
      "another application's tables",
    );
  });
});
