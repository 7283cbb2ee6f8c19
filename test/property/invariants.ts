import type { MessageSummary, Recipient } from '@siegelpost/contract';
import { countBy, groupBy, isEqual, keyBy } from 'es-toolkit';
import { isMatch } from 'es-toolkit/compat';

import { listIndexedMessages } from '../../src/core/sync/messageIndex';
import { getOutboxStatus } from '../../src/models/outbox';
import { isAnswer } from '../../src/models/pendingAction';
import { listAllMessages } from './environment';
import type { Simulation } from './simulation';
import type { RecordedAction, RecordedDraft } from './userActions';

type MessagesById = Record<string, MessageSummary | undefined>;

/** The descriptions whose condition is true. */
function listViolations(conditions: Record<string, boolean>): string[] {
  return Object.keys(conditions).filter(description => conditions[description]);
}

function getShownStatus({ device, draftId }: RecordedDraft) {
  const item = device.getOutbox().items.get(draftId);
  return item ? getOutboxStatus(item) : 'absent';
}

/** These hold at every moment. */
export async function checkSends({ environment, user }: Simulation) {
  const received =
    user.drafts.length > 0 ? await environment.court.listMessages('inbox') : [];
  const copyCounts = countBy(received, message => message.subject);
  return user.drafts.flatMap(draft => {
    const copyCount = copyCounts[draft.subject] ?? 0;
    const status = getShownStatus(draft);
    return listViolations({
      'A message was delivered twice': copyCount > 1,
      'A message was delivered without a tap':
        copyCount > 0 && !draft.wasSendTapped,
      'A delivered message is shown as not sent':
        copyCount > 0 && (status === 'draft' || status === 'unsent'),
      'An undelivered message is shown as sent':
        copyCount === 0 && status === 'sent',
      'A saved draft was lost':
        copyCount === 0 && draft.isSaved && status === 'absent',
    });
  });
}

function hasAnswerNotice({ device, message }: RecordedAction) {
  return device
    .getMail()
    .notices.some(
      notice =>
        notice.type === 'refused' &&
        isAnswer(notice.action) &&
        notice.action.messageId === message.id,
    );
}

/** Judged by the court's copy, because the lawyer's may have been deleted. */
function checkAnswers(answers: RecordedAction[], courtView: Recipient) {
  const hasArrived = (answer: RecordedAction) =>
    isMatch(courtView, answer.expectedFields);
  const isAnswered = courtView.ackState !== 'pending';
  return listViolations({
    'An answer was lost without a notice': answers.some(
      answer =>
        answer.outcome === 'succeeded' &&
        !hasArrived(answer) &&
        !hasAnswerNotice(answer),
    ),
    'The answer that arrived left a notice':
      isAnswered && answers.every(hasAnswerNotice),
    'The court has an answer that no device accepted':
      isAnswered && !answers.some(hasArrived),
  });
}

/** The last change wins if a single device made all changes to a field. */
function checkOrder(
  changes: RecordedAction[],
  message: MessageSummary | undefined,
) {
  const last = changes.at(-1)!;
  const isDecided =
    last.outcome === 'succeeded' &&
    changes.every(({ device }) => device === last.device);
  return listViolations({
    'An action was lost or overtaken':
      isDecided &&
      message !== undefined &&
      !isMatch(message, last.expectedFields),
  });
}

async function checkActions(
  { environment, user }: Simulation,
  serverMessages: MessagesById,
) {
  const courtCopies = keyBy(
    await environment.court.listMessages('sent'),
    message => message.subject,
  );
  const actionsByField = groupBy(
    user.actions.filter(({ outcome }) => outcome !== 'failed'),
    action => `${action.message.id} ${Object.keys(action.expectedFields)[0]}`,
  );
  return Object.values(actionsByField).flatMap(actions => {
    const { expectedFields, message } = actions[0]!;
    return 'ackState' in expectedFields
      ? checkAnswers(actions, courtCopies[message.subject]!.recipients[0]!)
      : checkOrder(actions, serverMessages[message.id]);
  });
}

/** These hold once the faults have ended and some time has passed. */
export async function checkFinalState(simulation: Simulation) {
  const { devices, environment, user } = simulation;
  const serverFolders = await environment.lawyer.listFolders();
  const serverMessages = keyBy(
    await listAllMessages(environment.lawyer),
    message => message.id,
  );

  const deviceViolations = devices.flatMap(device => {
    const { folders, messages, pendingActions } = device.getMail();
    const rows = listIndexedMessages(messages);
    return listViolations({
      'A listed row differs from its indexed one': rows.some(
        row => messages.byId.get(row.id) !== row,
      ),
      'An action is still pending': pendingActions.length > 0,
      'Messages differ from the server': !isEqual(
        keyBy(rows, row => row.id),
        serverMessages,
      ),
      'Folders differ from the server': !isEqual(folders, serverFolders),
    });
  });
  return [
    ...deviceViolations,
    ...listViolations({
      'A send is still unsettled': user.drafts
        .map(getShownStatus)
        .some(status => status === 'sending' || status === 'unknown'),
    }),
    ...(await checkSends(simulation)),
    ...(await checkActions(simulation, serverMessages)),
  ];
}
