import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PreviewSource =
  | { type: 'message'; messageId: string; attachmentIndex: number }
  | { type: 'draft'; draftId: string; attachmentIndex: number }
  | { type: 'report'; messageId: string };

/** Parameters hold ids only. Mail routes refer to the active mailbox. */
export type RootStackParamList = {
  Welcome: undefined;
  /** With `replacedAccountId`, the code must belong to that mailbox. */
  Scanner: { replacedAccountId: string } | undefined;
  CertificatePin: undefined;
  AppPinSetup: undefined;
  /** Folders, list and message: stacked on a phone, side by side on a tablet. */
  Mail: undefined;
  PendingActions: undefined;
  AttachmentPreview: { source: PreviewSource };
  /** `draftId` stays the same when a voided send gives the item a new id. */
  Compose: { draftId: string };
  /** Without `draftId`, picking recipients starts a new message. */
  Directory: { draftId: string } | undefined;
  IncomingFiles: undefined;
  Settings: undefined;
  MailboxSettings: { accountId: string };
  ChangePin: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
