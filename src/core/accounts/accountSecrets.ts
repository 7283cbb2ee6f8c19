import { SecureStoreError } from '../../device/errors';
import type { Services } from '../../device/services';
import type { Certificate } from './certificate';

export function isKeyLostError(error: unknown): boolean {
  return error instanceof SecureStoreError && error.kind === 'key_lost';
}

function getDataKeyName(accountId: string): string {
  return `dataKey/v1/${accountId}`;
}

function getCertificateName(certificateRef: string): string {
  return `certificate/v1/${certificateRef}`;
}

/**
 * The accounts' items in the secure store. Each is written once under a new id,
 * because an interrupted overwrite deletes the item on iOS. Reads resolve with
 * null for an item that is gone for good, and reject for a temporary failure.
 */
export class AccountSecrets {
  constructor(
    private readonly services: Pick<Services, 'encoding' | 'secureStore'>,
  ) {}

  async readDataKey(accountId: string): Promise<Uint8Array | null> {
    const base64 = await this.readItem(getDataKeyName(accountId));
    return base64 ? this.services.encoding.decodeBase64(base64) : null;
  }

  writeDataKey(accountId: string, dataKey: Uint8Array): Promise<void> {
    const { encoding, secureStore } = this.services;
    return secureStore.set(
      getDataKeyName(accountId),
      encoding.encodeBase64(dataKey),
    );
  }

  deleteDataKey(accountId: string): Promise<void> {
    return this.services.secureStore.remove(getDataKeyName(accountId));
  }

  async readCertificate(certificateRef: string): Promise<Certificate | null> {
    const json = await this.readItem(getCertificateName(certificateRef));
    return json ? (JSON.parse(json) as Certificate) : null;
  }

  writeCertificate(
    certificateRef: string,
    certificate: Certificate,
  ): Promise<void> {
    return this.services.secureStore.set(
      getCertificateName(certificateRef),
      JSON.stringify(certificate),
    );
  }

  deleteCertificate(certificateRef: string): Promise<void> {
    return this.services.secureStore.remove(getCertificateName(certificateRef));
  }

  private async readItem(name: string): Promise<string | null> {
    try {
      return await this.services.secureStore.get(name);
    } catch (error) {
      if (isKeyLostError(error)) {
        return null;
      }
      throw error;
    }
  }
}
