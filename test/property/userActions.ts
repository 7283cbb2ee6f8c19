import type { MessageSummary } from '@siegelpost/contract';
import { noop, sortBy } from 'es-toolkit';

import { listIndexedMessages } from '../../src/core/sync/messageIndex';
import { listReceiptDays } from '../../src/core/sync/receiptDays';
import { getServerTime } from '../../src/reducers/connection';
import {
  confirmReceipt,
  deleteMessages,
  markMessagesRead,
  moveMessages,
  rejectReceipt,
  trashMessages,
} from '../../src/reducers/mail';
import {
  attachPickedFiles,
  createDraft,
  saveDraft,
  sendDraft,
} from '../../src/reducers/outbox';
import type { UserEvent } from './historyEvents';
import type { CommandOutcome, SimulatedDevice } from './simulatedDevice';

export interface RecordedAction {
  device: SimulatedDevice;
  message: MessageSummary;
  expectedFields: Partial<MessageSummary>;
  outcome: CommandOutcome;
}

export interface RecordedDraft {
  device: SimulatedDevice;
  draftId: string;
  subject: string;
  isSaved: boolean;
  wasSendTapped: boolean;
}

function pickElement<Element>(list: readonly Element[], index: number) {
  return list[index % list.length];
}

/** Does what the screens do, and records what the user was told. */
export class UserActions {
  readonly actions: RecordedAction[] = [];
  readonly drafts: RecordedDraft[] = [];

  constructor(private readonly courtSafeId: string) {}

  applyEvent(device: SimulatedDevice, event: UserEvent) {
    switch (event.type) {
      case 'send':
        return this.composeAndSend(device, event.hasFile);
      case 'sendAgain':
        return this.tapSend(pickElement(this.drafts, event.index));
      case 'confirm':
      case 'reject':
        return this.answerReceipt(device, event);
      default:
        return this.sortMessage(device, event);
    }
  }

  private async sortMessage(
    device: SimulatedDevice,
    event: Extract<UserEvent, { type: 'move' | 'trash' | 'toggleRead' }>,
  ) {
    const { accountId, store } = device;
    const { folders, messages } = device.getMail();
    const message = pickElement(
      sortBy(listIndexedMessages(messages), ['subject']),
      event.index,
    );
    if (!message) {
      return;
    }
    const { id } = message;
    const trashId = folders.find(folder => folder.type === 'trash')!.id;
    if (event.type === 'toggleRead') {
      const read = !message.read;
      await this.recordAction(
        device,
        message,
        { read },
        store.dispatch(markMessagesRead(accountId, [id], read)),
      );
    } else if (event.type === 'move') {
      const targets = sortBy(
        folders.filter(folder => folder.type !== 'drafts'),
        ['type'],
      );
      const folderId = pickElement(targets, event.folderIndex)!.id;
      await this.recordAction(
        device,
        message,
        { folderId },
        store.dispatch(moveMessages(accountId, [{ messageId: id, folderId }])),
      );
    } else if (message.folderId === trashId) {
      store.dispatch(deleteMessages(accountId, [id])).catch(noop);
    } else {
      await this.recordAction(
        device,
        message,
        { folderId: trashId },
        store.dispatch(trashMessages(accountId, [id])),
      );
    }
  }

  private async answerReceipt(
    device: SimulatedDevice,
    event: Extract<UserEvent, { type: 'confirm' | 'reject' }>,
  ) {
    const { accountId, store } = device;
    const message = pickElement(
      device.getMail().messages.openReceipts,
      event.index,
    );
    if (!message) {
      return;
    }
    const { id, receivedAt } = message;
    if (event.type === 'confirm') {
      const days = listReceiptDays(
        receivedAt!,
        store.dispatch(getServerTime()),
      );
      const day = pickElement(days, event.dayIndex)!;
      await this.recordAction(
        device,
        message,
        { ackState: 'confirmed', ackReceivedOn: day },
        store.dispatch(confirmReceipt(accountId, id, day)),
      );
    } else {
      const reason = `Reason ${this.actions.length}`;
      await this.recordAction(
        device,
        message,
        { ackState: 'rejected', ackRejectReason: reason },
        store.dispatch(rejectReceipt(accountId, id, reason)),
      );
    }
  }

  private async composeAndSend(device: SimulatedDevice, hasFile: boolean) {
    const { accountId, phone, store } = device;
    const subject = `Outgoing ${this.drafts.length}`;
    const recipients = [
      {
        safeId: this.courtSafeId,
        displayName: 'Court',
        kind: 'court' as const,
        city: null,
      },
    ];
    const draftId = store.dispatch(
      createDraft(accountId, { draft: { recipients, subject } }),
    );
    const draft = {
      device,
      draftId,
      subject,
      isSaved: false,
      wasSendTapped: false,
    };
    this.drafts.push(draft);
    if (hasFile) {
      phone.pickers.queueSelection([{ fileName: 'Schriftsatz.pdf' }]);
      await device.getOutcome(
        store.dispatch(attachPickedFiles(accountId, draftId, 'files')),
      );
    }
    const outcome = await device.getOutcome(
      store.dispatch(saveDraft(accountId, draftId)),
    );
    draft.isSaved = outcome === 'succeeded';
    this.tapSend(draft);
  }

  private tapSend(draft: RecordedDraft | undefined) {
    if (!draft) {
      return;
    }
    const { device, draftId } = draft;
    if (
      !device.phone.process.hasExited() &&
      device.getOutbox().items.has(draftId)
    ) {
      draft.wasSendTapped = true;
      void device.store.dispatch(sendDraft(device.accountId, draftId));
    }
  }

  private async recordAction(
    device: SimulatedDevice,
    message: MessageSummary,
    expectedFields: Partial<MessageSummary>,
    command: Promise<void>,
  ) {
    const outcome = await device.getOutcome(command);
    this.actions.push({ device, message, expectedFields, outcome });
  }
}
