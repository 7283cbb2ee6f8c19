import type { DirectoryKind, FolderType } from '@siegelpost/contract';
import type { Generated, Kysely, Selectable } from 'kysely';

import type { DirectoryTables } from '../directory/tables';
import type { ApiErrorBody } from '../http/apiError';

/** pg returns `bigint` columns as decimal strings. */
type BigIntString = string;

export interface Tables extends DirectoryTables {
  data_key_check: { encrypted_value: Buffer };

  mailboxes: {
    id: Generated<number>;
    safe_id: string;
    name: string;
    kind: DirectoryKind;
    firm: string | null;
    street: string | null;
    postcode: string | null;
    city: string | null;
    owner_name: string | null;
    closed_at: Date | null;
  };
  certificates: {
    id: Generated<number>;
    fingerprint: string;
    der: Buffer;
    authority_key_id: string;
    not_before: Date;
    not_after: Date;
    revoked_at: Date | null;
  };
  mailbox_certificates: { mailbox_id: number; certificate_id: number };
  challenges: { challenge_hash: Buffer; safe_id: string; expires_at: Date };
  sessions: {
    token_hash: Buffer;
    mailbox_id: number;
    certificate_id: number;
    expires_at: Date;
  };
  transfers: { id_hash: Buffer; encrypted_content: Buffer; expires_at: Date };

  /**
   * A mailbox's latest change, and the row that its writers lock. It is not
   * part of `mailboxes`, so that a long directory import blocks no mail.
   */
  change_feeds: { mailbox_id: number; change_number: number; nonce: string };
  changes: {
    mailbox_id: number;
    change_number: number;
    nonce: string;
    /** Null if only folders changed. */
    copy_id: string | null;
  };
  folders: {
    mailbox_id: number;
    id: string;
    parent_id: string | null;
    type: FolderType;
    encrypted_name: Buffer;
  };

  /** One row per client id that was ever sent or settled; never deleted. */
  send_claims: {
    mailbox_id: number;
    client_id: string;
    message_id: Generated<BigIntString>;
    is_void: boolean;
  };
  /** The immutable part of a message, shared by all of its copies. */
  messages: {
    id: BigIntString;
    sender_mailbox_id: number;
    ack_requested: boolean;
    encrypted_header: Buffer;
    encrypted_content: Buffer;
  };
  /** A message in one mailbox. `id` is the message id of the API. */
  message_copies: {
    mailbox_id: number;
    id: string;
    message_id: BigIntString;
    folder_id: string;
    sent_at: Date;
    is_sender: boolean;
    is_read: boolean;
  };
  /** The sweeper's queue of messages that may have lost their last copy. */
  deleted_copies: { id: Generated<BigIntString>; message_id: BigIntString };
  /** A confirmation has `received_on`; a rejection has `encrypted_reason`. */
  acknowledgments: {
    message_id: BigIntString;
    mailbox_id: number;
    answered_at: Date;
    received_on: string | null;
    encrypted_reason: Buffer | null;
  };
  idempotency_keys: {
    mailbox_id: number;
    key: string;
    copy_id: string;
    action_name: string;
    /** Null if the action was applied. */
    refusal: ApiErrorBody | null;
  };

  attachments: {
    id: string;
    uploader_mailbox_id: number;
    size_bytes: number;
    received_bytes: number;
    sha256: string | null;
    /** When the sweeper next checks for references. A send resets it to null. */
    expires_at: Date | null;
  };
  attachment_chunks: {
    attachment_id: string;
    chunk_index: number;
    encrypted_bytes: Buffer;
  };
  message_attachments: { message_id: BigIntString; attachment_id: string };
}

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;

export type MailboxRow = Selectable<Tables['mailboxes']>;
export type CopyRow = Selectable<Tables['message_copies']>;
