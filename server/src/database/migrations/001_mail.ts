import { type Migration, sql } from 'kysely';

const createAccessTables = sql`
  create table data_key_check (
    is_singleton boolean primary key default true check (is_singleton),
    encrypted_value bytea not null
  );

  create table mailboxes (
    id integer generated always as identity primary key,
    safe_id text not null,
    name text not null,
    kind text not null
      check (kind in ('court', 'lawyer', 'firm', 'notary', 'authority')),
    firm text,
    street text,
    postcode text,
    city text,
    owner_name text,
    closed_at timestamptz
  );
  create unique index mailboxes_safe_id on mailboxes (lower(safe_id));

  create table certificates (
    id integer generated always as identity primary key,
    fingerprint text not null unique,
    der bytea not null,
    authority_key_id text not null,
    not_before timestamptz not null,
    not_after timestamptz not null,
    revoked_at timestamptz
  );

  create table mailbox_certificates (
    mailbox_id integer references mailboxes,
    certificate_id integer references certificates,
    primary key (mailbox_id, certificate_id)
  );

  create table challenges (
    challenge_hash bytea primary key,
    safe_id text not null,
    expires_at timestamptz not null
  );

  create table sessions (
    token_hash bytea primary key,
    mailbox_id integer not null,
    certificate_id integer not null,
    expires_at timestamptz not null,
    foreign key (mailbox_id, certificate_id) references mailbox_certificates
  );
  create index sessions_expiry on sessions (expires_at);

  create table transfers (
    id_hash bytea primary key,
    encrypted_content bytea not null,
    expires_at timestamptz not null
  );
`;

const createMailTables = sql`
  create table change_feeds (
    mailbox_id integer primary key references mailboxes,
    change_number integer not null,
    nonce text not null
  ) with (fillfactor = 70);

  create table changes (
    mailbox_id integer references change_feeds,
    change_number integer,
    nonce text not null,
    copy_id uuid,
    primary key (mailbox_id, change_number)
  );

  create table folders (
    mailbox_id integer references mailboxes,
    id uuid,
    parent_id uuid,
    type text not null
      check (type in ('inbox', 'sent', 'drafts', 'trash', 'custom')),
    encrypted_name bytea not null,
    primary key (mailbox_id, id),
    foreign key (mailbox_id, parent_id) references folders
  );
  create unique index folders_system on folders (mailbox_id, type)
    where type <> 'custom';

  create table send_claims (
    mailbox_id integer references mailboxes,
    client_id uuid,
    message_id bigint generated always as identity,
    is_void boolean not null,
    primary key (mailbox_id, client_id)
  );

  create table messages (
    id bigint primary key,
    sender_mailbox_id integer not null references mailboxes,
    ack_requested boolean not null,
    encrypted_header bytea not null,
    encrypted_content bytea not null
  );
  alter table messages alter encrypted_content set storage external;

  create table message_copies (
    mailbox_id integer,
    id uuid,
    message_id bigint not null references messages,
    folder_id uuid not null,
    sent_at timestamptz not null,
    is_sender boolean not null,
    is_read boolean not null,
    primary key (mailbox_id, id),
    foreign key (mailbox_id, folder_id) references folders
  );
  create index message_copies_folder on message_copies (folder_id, sent_at, id);
  create index message_copies_unread on message_copies (folder_id)
    where not is_read;
  create unique index message_copies_message
    on message_copies (message_id, mailbox_id, is_sender);

  create table deleted_copies (
    id bigint generated always as identity primary key,
    message_id bigint not null
  );

  create table acknowledgments (
    message_id bigint references messages on delete cascade,
    mailbox_id integer references mailboxes,
    answered_at timestamptz not null,
    received_on date,
    encrypted_reason bytea,
    primary key (message_id, mailbox_id),
    check (num_nonnulls(received_on, encrypted_reason) = 1)
  );

  create table idempotency_keys (
    mailbox_id integer references mailboxes,
    key uuid,
    copy_id uuid not null,
    action_name text not null,
    refusal jsonb,
    primary key (mailbox_id, key)
  );
`;

const createAttachmentTables = sql`
  create table attachments (
    id uuid primary key,
    uploader_mailbox_id integer not null references mailboxes,
    size_bytes integer not null,
    received_bytes integer not null check (received_bytes <= size_bytes),
    sha256 text,
    expires_at timestamptz
  );
  create index attachments_unsent on attachments (uploader_mailbox_id)
    where expires_at is not null;
  create index attachments_expiry on attachments (expires_at)
    where expires_at is not null;

  create table attachment_chunks (
    attachment_id uuid references attachments on delete cascade,
    chunk_index integer,
    encrypted_bytes bytea not null,
    primary key (attachment_id, chunk_index)
  );
  alter table attachment_chunks alter encrypted_bytes set storage external;

  create table message_attachments (
    message_id bigint references messages,
    attachment_id uuid references attachments,
    primary key (message_id, attachment_id)
  );
  create index message_attachments_attachment
    on message_attachments (attachment_id);
`;

export const mailMigration: Migration = {
  async up(db): Promise<void> {
    await createAccessTables.execute(db);
    await createMailTables.execute(db);
    await createAttachmentTables.execute(db);
  },
};
