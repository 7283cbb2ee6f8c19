import { foldText } from '@siegelpost/contract/search';
import { chunk, compact } from 'es-toolkit';

import type { Clock } from '../../device/clock';
import type { MailMessage, MessageIndex } from '../../models/mail';
import { throwIfCancelled } from '../state/cancellation';
import { compareNewestFirst } from '../sync/messageIndex';
import { listCorrespondents } from './correspondents';

const BATCH_SIZE = 200;
const MAX_TASK_DURATION_MS = 12;

/** A file reference such as "12 o 4711/26" is one term; so is each other word. */
const QUERY_TERM = /\d+(?:\s*(?:\p{L}{1,3}|[./-])\s*\d+)*|\p{L}+/gu;

/** Rows are immutable, so a key stays valid for as long as its row exists. */
export type SearchKeys = Map<MailMessage, string>;

interface SearchOptions {
  /** Filled by the search; pass the same map for each keystroke. */
  keys: SearchKeys;
  clock: Clock;
  signal: AbortSignal;
}

/** File references are written both with and without spaces. */
function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

function createSearchKey(message: MailMessage): string {
  const fields = [
    message.subject,
    message.ownReference,
    message.otherReference,
    ...listCorrespondents(message).map(({ displayName }) => displayName),
  ];
  return removeWhitespace(foldText(fields.join('|')));
}

function getSearchKey(message: MailMessage, keys: SearchKeys): string {
  const key = keys.get(message) ?? createSearchKey(message);
  keys.set(message, key);
  return key;
}

/** A query without letters or digits, such as "§", is a single term. */
function parseQuery(query: string): string[] {
  const text = foldText(query.trim());
  return compact(text.match(QUERY_TERM) ?? [text]).map(removeWhitespace);
}

/** Yields to the event loop, and rejects with `CancelledError` once aborted. */
async function forEachBatch(
  index: MessageIndex,
  { clock, signal }: SearchOptions,
  processBatch: (batch: MailMessage[]) => void,
): Promise<void> {
  const batches = [...index.byFolderId.values()].flatMap(messages =>
    chunk(messages, BATCH_SIZE),
  );
  let taskStartTime = clock.getMonotonicTime();
  for (const batch of batches) {
    processBatch(batch);
    if (clock.getMonotonicTime() - taskStartTime > MAX_TASK_DURATION_MS) {
      await new Promise<void>(resolve => clock.startTimer(resolve, 0));
      throwIfCancelled(signal);
      taskStartTime = clock.getMonotonicTime();
    }
  }
}

/** Fills `options.keys`, which is most of the work of a first search. */
export function prepareSearchKeys(
  index: MessageIndex,
  options: SearchOptions,
): Promise<void> {
  return forEachBatch(index, options, batch =>
    batch.forEach(message => getSearchKey(message, options.keys)),
  );
}

/** The messages of all folders that contain every term of `query`, newest first. */
export async function searchMessages(
  index: MessageIndex,
  query: string,
  options: SearchOptions,
): Promise<MailMessage[]> {
  const terms = parseQuery(query);
  const isMatch = (message: MailMessage): boolean =>
    terms.every(term => getSearchKey(message, options.keys).includes(term));
  const matches: MailMessage[] = [];
  await forEachBatch(index, options, batch =>
    matches.push(...batch.filter(isMatch)),
  );
  return matches.sort(compareNewestFirst);
}
