import type { DevBackend } from '../backend/devBackend';
import { CONSTRUCTION_CASE } from './cases/construction';
import { COURT } from './correspondents';
import { deliverSampleMessage } from './deliverSampleMessage';
import { formatCourtBody } from './messageBodies';
import { createDecision } from './papers/courtPapers';

/** Serves the lawyer with a decision that asks for a receipt. */
export function sendCourtMail(backend: DevBackend): Promise<void> {
  return deliverSampleMessage(backend, CONSTRUCTION_CASE, {
    workday: 0,
    sender: COURT,
    subject: 'Berichtigungsbeschluss nach § 319 ZPO',
    body: formatCourtBody(
      'anliegenden Beschluss erhalten Sie gegen Empfangsbekenntnis.',
    ),
    papers: [
      createDecision(
        'Berichtigungsbeschluss',
        'Das Endurteil wird im Rubrum dahin berichtigt, dass die Beklagte ihren Sitz in Hamburg hat.',
        'Es handelt sich um ein offenbares Schreibversehen.',
      ),
    ],
    receipt: 'pending',
    isUnread: true,
  });
}
