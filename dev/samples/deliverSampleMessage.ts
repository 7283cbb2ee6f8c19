import type { DevBackend } from '../backend/devBackend';
import type { DevMailbox } from '../backend/devMailbox';
import { renderPaper } from './renderPaper';
import type { SampleCase, SampleMessage } from './sampleCase';
import { formatWorkday } from './sampleDates';
import type { SampleFile } from './sampleFile';
import { createSignatureFile } from './signatureFile';

async function createAttachments(
  sender: DevMailbox,
  { caption, referenceByMailbox }: SampleCase,
  { workday, papers = [], files = [] }: SampleMessage,
): Promise<SampleFile[]> {
  const attachments: SampleFile[] = [];
  for (const paper of papers) {
    const pdf = await renderPaper(paper, {
      author: sender.name,
      caption,
      reference: referenceByMailbox[sender.name],
      date: formatWorkday(workday),
    });
    attachments.push(pdf);
    if (paper.isSigned) {
      attachments.push(createSignatureFile(pdf, sender.credentials));
    }
  }
  return [...attachments, ...files];
}

/** Creates the missing folders of `folderPath`; resolves with the last id. */
async function ensureFolderPath(
  mailbox: DevMailbox,
  folderPath: string[],
): Promise<string> {
  const folders = await mailbox.listFolders();
  let parentId = await mailbox.getFolderId('inbox');
  for (const name of folderPath) {
    const existingFolder = folders.find(
      folder => folder.parentId === parentId && folder.name === name,
    );
    parentId = (existingFolder ?? (await mailbox.createFolder(name, parentId)))
      .id;
  }
  return parentId;
}

async function processReceivedCopy(
  recipient: DevMailbox,
  { folderPath }: SampleCase,
  { subject, isUnread, receipt, rejectReason, location }: SampleMessage,
): Promise<void> {
  const { id } = await recipient.findMessage(subject);
  if (!isUnread) {
    await recipient.applyAction(id, 'read', { read: true });
  }
  if (receipt === 'confirmed') {
    await recipient.applyAction(id, 'ack/confirm');
  } else if (receipt === 'rejected') {
    await recipient.applyAction(id, 'ack/reject', { reason: rejectReason });
  }
  if (location === 'caseFolder') {
    const folderId = await ensureFolderPath(recipient, folderPath);
    await recipient.applyAction(id, 'move', { folderId });
  } else if (location === 'trash') {
    await recipient.applyAction(id, 'trash');
  }
}

export async function deliverSampleMessage(
  backend: DevBackend,
  sampleCase: SampleCase,
  message: SampleMessage,
): Promise<void> {
  const { holder, referenceByMailbox } = sampleCase;
  const [firstName = holder, ...otherNames] = message.recipients ?? [];
  const [sender, firstRecipient, ...otherRecipients] = await Promise.all([
    backend.signIn(message.sender ?? holder),
    backend.signIn(firstName),
    ...otherNames.map(name => backend.signIn(name)),
  ]);
  await sender.sendMail([firstRecipient, ...otherRecipients], {
    subject: message.subject,
    body: message.body,
    ownReference: referenceByMailbox[sender.name],
    otherReference: referenceByMailbox[firstRecipient.name],
    requestAck: message.receipt !== undefined,
    files: await createAttachments(sender, sampleCase, message),
  });
  await processReceivedCopy(firstRecipient, sampleCase, message);
}
