import { attachments } from './attachments';
import { common } from './common';
import { compose } from './compose';
import { directory } from './directory';
import { folders } from './folders';
import { mailboxes } from './mailboxes';
import { messages } from './messages';
import { onboarding } from './onboarding';
import { queue } from './queue';
import { receipts } from './receipts';
import { settings } from './settings';
import { unlock } from './unlock';

export const en = {
  attachments,
  common,
  compose,
  directory,
  folders,
  mailboxes,
  messages,
  onboarding,
  queue,
  receipts,
  settings,
  unlock,
};
