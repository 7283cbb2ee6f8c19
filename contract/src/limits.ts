export const MAX_SUBJECT_LENGTH = 255;
export const MAX_BODY_LENGTH = 100_000;
/** Applies to file names, folder names and file references. */
export const MAX_NAME_LENGTH = 255;
export const MAX_REJECT_REASON_LENGTH = 500;
export const MAX_RECIPIENTS = 100;
export const MAX_ATTACHMENTS = 1_000;
export const MAX_TOTAL_BYTES = 200_000_000;
/** Per mailbox, including its four system folders. */
export const MAX_FOLDERS = 5_000;

export const MAX_MESSAGE_PAGE_SIZE = 1_000;
export const DEFAULT_MESSAGE_PAGE_SIZE = 100;
export const MAX_DIRECTORY_QUERY_LENGTH = 200;
export const MAX_DIRECTORY_PAGE_SIZE = 100;
export const DEFAULT_DIRECTORY_PAGE_SIZE = 20;
export const MAX_TRANSFER_BYTES = 32 * 1024;

/** Every upload part but the last is a multiple of this size. */
export const UPLOAD_PART_UNIT_BYTES = 256 * 1024;
export const MAX_UPLOAD_PART_BYTES = 32 * 1024 * 1024;
/** Per mailbox; an upload counts with its declared size. */
export const MAX_UNSENT_UPLOAD_BYTES = 1_000_000_000;
export const MAX_UNSENT_UPLOADS = 10_000;
