import { readFileSync } from 'node:fs';

import { z } from 'zod';

import type { ContextOptions } from './context';
import { OperatorError } from './operatorError';

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be set to postgres://USER:PASSWORD@HOST:5432/DATABASE')
    .regex(/^postgres(ql)?:\/\//),
  DATA_KEY: z
    .string('must be set to 32 bytes in base64 (openssl rand -base64 32)')
    .trim()
    .regex(/^[A-Za-z0-9+/]{43}=$/),
  TRUSTED_CA_FILE: z
    .string('must be set to the PEM file of the issuing authorities')
    .min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(4000),
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(address => address.trim()))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be IP addresses or CIDR ranges, separated by commas',
        ),
      ),
    )
    .optional(),
  DATABASE_POOL_SIZE: z.coerce
    .number('must be a positive integer')
    .int()
    .min(1)
    .default(10),
});

interface Settings extends ContextOptions {
  host: string;
  port: number;
  trustProxy: string[] | undefined;
}

function readTrustedCaFile(path: string): string {
  const pem = readOperatorFile(path, 'TRUSTED_CA_FILE').toString();
  if (!pem.includes('-----BEGIN CERTIFICATE-----')) {
    throw new OperatorError(
      `TRUSTED_CA_FILE holds no PEM certificate: ${path}`,
    );
  }
  return pem;
}

/** `description` names the setting or argument that `path` came from. */
export function readOperatorFile(path: string, description: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${description}: ${(error as Error).message}`,
    );
  }
}

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(
    ([, value]) => value !== '',
  );
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (error) {
    const lines = error.issues.map(
      issue => `${String(issue.path[0])} ${issue.message}`,
    );
    throw new OperatorError(lines.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    dataKey: Buffer.from(data.DATA_KEY, 'base64'),
    trustedCaPem: readTrustedCaFile(data.TRUSTED_CA_FILE),
    poolSize: data.DATABASE_POOL_SIZE,
    host: data.HOST,
    port: data.PORT,
    trustProxy: data.TRUST_PROXY,
  };
}
