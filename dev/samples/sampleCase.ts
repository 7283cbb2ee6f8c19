import type { SampleFile } from './sampleFile';

/** The text of a PDF. Letterhead, reference and date come from its message. */
export interface Paper {
  fileName: string;
  title: string;
  sections: { heading?: string; paragraphs: string[] }[];
  /** Adds a detached signature file. */
  isSigned?: boolean;
}

export interface SampleMessage {
  /** Zero or negative; see `getWorkday`. */
  workday: number;
  /** Mailbox names. Both default to the holder of the case. */
  sender?: string;
  recipients?: string[];
  subject: string;
  body: string;
  papers?: Paper[];
  files?: SampleFile[];
  /** Requests a receipt, which the first recipient leaves in this state. */
  receipt?: 'pending' | 'confirmed' | 'rejected';
  rejectReason?: string;
  /** Where the holder's copy ends up; the default is Inbox or Sent. */
  location?: 'caseFolder' | 'trash';
  isUnread?: boolean;
}

export interface ScheduledMessage extends SampleMessage {
  /** HH:MM. */
  time: string;
}

export interface SampleCase {
  /** The name of the mailbox whose case this is. */
  holder: string;
  caption: string;
  /** Folder names below the holder's inbox. */
  folderPath: string[];
  referenceByMailbox: Record<string, string>;
  messages: ScheduledMessage[];
}
