import { pbkdf2Sync } from 'node:crypto';

import { hashPin, matchesPinHash } from '../../../src/core/lock/pinHash';
import {
  nodeCryptography,
  nodeEncoding,
} from '../../fakes/device/nodeCryptography';

const PIN = '012345';
const services = { cryptography: nodeCryptography, encoding: nodeEncoding };

function deriveWithNode(salt: string, iterationCount: number) {
  const saltBytes = Buffer.from(salt, 'base64');
  return pbkdf2Sync(PIN, saltBytes, iterationCount, 32, 'sha256').toString(
    'base64',
  );
}

test('the hash is PBKDF2-HMAC-SHA256 of the PIN and the salt', () => {
  const { hash, salt, iterationCount } = hashPin(services, PIN);

  expect(hash).toBe(deriveWithNode(salt, iterationCount));
});

test('each hash has its own salt', () => {
  expect(hashPin(services, PIN).salt).not.toBe(hashPin(services, PIN).salt);
});

test('a hash is checked with its stored iteration count', () => {
  const { salt } = hashPin(services, PIN);
  const hash = deriveWithNode(salt, 7);

  expect(matchesPinHash(PIN, { salt, hash, iterationCount: 7 })).toBe(true);
});

test.each(['', '12345', '1234567', '12345a', '123456\n'])(
  '%j is refused as a PIN',
  pin => {
    expect(() => hashPin(services, pin)).toThrow('exactly 6 digits');
  },
);
