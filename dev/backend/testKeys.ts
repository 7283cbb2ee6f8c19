import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues } from 'es-toolkit';

import { DAY_MS } from '../../src/constants/time';
import {
  createAuthority,
  type Credentials,
  issueCertificate,
} from '../certificates/certificates';
import { type LoginRole, TEST_LOGINS } from './testLogins';

/** Short enough for the app to warn of the expiry. */
const FIRM_CERTIFICATE_LIFETIME_MS = 21 * DAY_MS;

export interface TestKeys {
  dataKeyBase64: string;
  authority: Credentials;
  /** Opens every sample mailbox, so that all of them can receive mail. */
  sharedCredentials: Credentials;
  credentialsByRole: Record<LoginRole, Credentials>;
}

function createTestKeys(): TestKeys {
  const authority = createAuthority();
  const firmExpiry = new Date(Date.now() + FIRM_CERTIFICATE_LIFETIME_MS);
  return {
    dataKeyBase64: randomBytes(32).toString('base64'),
    authority,
    sharedCredentials: issueCertificate(authority, {
      commonName: 'Sample directory',
    }),
    credentialsByRole: mapValues(TEST_LOGINS, ({ name }, role) =>
      issueCertificate(authority, {
        commonName: name,
        notAfter: role === 'firm' ? firmExpiry : undefined,
      }),
    ),
  };
}

/** Reads the keys in `directory`, after creating them on the first call. */
export function loadTestKeys(directory: string): TestKeys {
  const keysPath = path.join(directory, 'keys.v1.json');
  if (!existsSync(keysPath)) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(keysPath, JSON.stringify(createTestKeys()), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(keysPath, 'utf8')) as TestKeys;
}
