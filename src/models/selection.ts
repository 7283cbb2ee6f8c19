export type ListSource =
  /** A null `folderId` means the inbox, whose id is unknown before a sync. */
  { type: 'folder'; folderId: string | null } | { type: 'openReceipts' };

export const MESSAGE_FILTERS = ['all', 'unread', 'receiptRequested'] as const;

export type MessageFilter = (typeof MESSAGE_FILTERS)[number];
