import type { TransferCode } from '@siegelpost/contract';
import { isEqual, noop } from 'es-toolkit';

import type { Account } from '../../models/account';
import type { Accounts } from '../accounts/accounts';
import { signChallenge } from '../accounts/certificate';
import { createSession, fetchTransfer } from '../api/publicApi';
import type { AppContext } from '../mailbox/mailboxContext';
import { SerialQueue } from '../state/serialQueue';
import { unsealBytes } from '../vault/sealedBytes';
import { EnrolmentError } from './enrolmentError';
import { openPkcs12 } from './pkcs12';
import { parseTransferCode } from './transferCode';

export type ScanResult =
  { type: 'accepted' } | { type: 'already_added'; account: Account };

export interface EnrolmentTarget {
  safeId: string;
  /** The account whose certificate is being replaced; null for a new mailbox. */
  replacedAccount: Account | null;
}

interface Transfer {
  code: TransferCode;
  pkcs12File: Uint8Array;
}

/**
 * Adds a mailbox or replaces its certificate: first the QR code, then the
 * certificate's PIN. `getEnrolmentFailure` classifies what a step rejects with.
 */
export class Enrolment {
  private readonly steps = new SerialQueue();
  /** In memory only. The backend returns a transfer once, so retries need it. */
  private transfer: Transfer | null = null;

  constructor(
    private readonly context: AppContext,
    private readonly accounts: Accounts,
  ) {}

  /** With `replacedAccountId`, accepts only a code for that account's mailbox. */
  scanCode(text: string, replacedAccountId?: string): Promise<ScanResult> {
    return this.steps.run<ScanResult>(async () => {
      const code = parseTransferCode(text);
      if (!code || (await this.checkIsExpired(code))) {
        throw new EnrolmentError('invalid_code');
      }
      const account = this.accounts.findBySafeId(code.safeId);
      if (account && !replacedAccountId) {
        return { type: 'already_added', account };
      }
      if (account?.id !== replacedAccountId) {
        throw new EnrolmentError('other_mailbox');
      }
      if (!isEqual(code, this.transfer?.code)) {
        this.transfer = { code, pkcs12File: await this.downloadFile(code) };
      }
      return { type: 'accepted' };
    });
  }

  getTarget(): EnrolmentTarget | null {
    if (!this.transfer) {
      return null;
    }
    const { safeId } = this.transfer.code;
    return {
      safeId,
      replacedAccount: this.accounts.findBySafeId(safeId) ?? null,
    };
  }

  /** Stores the certificate only after it logged in; resolves with the account id. */
  submitPin(pin: string): Promise<string> {
    return this.steps.run(async () => {
      if (!this.transfer) {
        throw new EnrolmentError('invalid_code');
      }
      const accountId = await this.enrolCertificate(this.transfer, pin);
      this.transfer = null;
      return accountId;
    });
  }

  discardTransfer(): void {
    this.transfer = null;
  }

  private async enrolCertificate(
    { code: { safeId }, pkcs12File }: Transfer,
    pin: string,
  ): Promise<string> {
    const { http, services } = this.context;
    const certificate = openPkcs12(pkcs12File, pin);
    const session = await createSession(http, safeId, challenge =>
      signChallenge(services, certificate, safeId, challenge),
    );
    const account = this.accounts.findBySafeId(safeId);
    if (!account) {
      return this.accounts.addAccount(certificate, session);
    }
    await this.accounts.replaceCertificate(account.id, certificate, session);
    return account.id;
  }

  private async checkIsExpired({ expiresAt }: TransferCode): Promise<boolean> {
    const { http, serverClock } = this.context;
    if (serverClock.getTime() < Date.parse(expiresAt)) {
      return false;
    }
    // The device's clock may be ahead; any response corrects `serverClock`.
    await http.sendRequest({ method: 'GET', path: '/health' }).catch(noop);
    return serverClock.getTime() >= Date.parse(expiresAt);
  }

  private async downloadFile({
    key,
    transferId,
  }: TransferCode): Promise<Uint8Array> {
    const { http, services } = this.context;
    const ciphertext = await fetchTransfer(http, transferId);
    try {
      return await unsealBytes(services, {
        key: services.encoding.decodeBase64(key),
        context: '',
        data: services.encoding.decodeBase64(ciphertext),
      });
    } catch (error) {
      throw new EnrolmentError('invalid_code', { cause: error });
    }
  }
}
