import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@siegelpost/contract';

import { COURT, LAWYER } from '../fakes/server/fixtures';
import type { ErrorDetails } from '../fakes/server/httpMessages';
import { CONTRACT_BACKENDS, type ContractBackend } from './contractBackends';
import { ContractClient } from './contractClient';

interface Parties {
  backend: ContractBackend;
  lawyer: ContractClient;
  court: ContractClient;
}

/** Defines the same tests for the fake server and for the real backend. */
export function describeContract(
  defineTests: (createParties: () => Promise<Parties>) => void,
): void {
  describe.each(CONTRACT_BACKENDS)('$name', ({ startBackend }) => {
    let backend: ContractBackend;

    beforeAll(async () => {
      backend = await startBackend();
    });
    afterAll(() => backend.stop());

    defineTests(async () => ({
      backend,
      lawyer: await ContractClient.create(backend, LAWYER),
      court: await ContractClient.create(backend, COURT),
    }));
  });
}

export async function expectApiError(
  call: Promise<unknown>,
  code: ErrorCode,
  details?: ErrorDetails,
): Promise<void> {
  await expect(call).rejects.toMatchObject({
    status: ERROR_STATUS_BY_CODE[code],
    body: { code, ...details },
  });
}
