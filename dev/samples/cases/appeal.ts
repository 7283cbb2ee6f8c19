import { COLLEAGUE, LAWYER } from '../correspondents';
import { formatCourtBody, formatFormalBody } from '../messageBodies';
import { APPEAL_NOTICE } from '../papers/appealNotice';
import { createOrder } from '../papers/courtPapers';
import { createBrief } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR } from '../sampleDates';

const APPEAL_COURT = 'Oberlandesgericht Hamm';

export const APPEAL_CASE: SampleCase = {
  holder: LAWYER,
  caption: 'Hafenbau Probe AG ./. Nordlicht Logistik GmbH',
  folderPath: ['Nordlicht ./. Hafenbau', 'Berufung'],
  referenceByMailbox: {
    [LAWYER]: `117/${FILING_YEAR} JB`,
    [APPEAL_COURT]: `I-9 U 55/${FILING_YEAR}`,
    [COLLEAGUE]: `142/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -64,
      time: '10:40',
      sender: APPEAL_COURT,
      subject: 'Zustellung der Berufungsbegründung',
      body: formatCourtBody(
        'anliegend erhalten Sie die Berufungsbegründung und eine Verfügung des Vorsitzenden.',
      ),
      papers: [
        createBrief(
          'Berufungsbegründung',
          'das Urteil abzuändern und die Beklagte zur Zahlung von 38.900,00 € zu verurteilen.',
          'Das Landgericht hat die Nachträge für die Verladerampe zu Unrecht als vom Pauschalpreis umfasst angesehen.',
        ),
        createOrder('Die Berufungsbeklagte kann binnen eines Monats erwidern.'),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -50,
      time: '16:03',
      recipients: [APPEAL_COURT],
      subject: 'Antrag auf Fristverlängerung',
      body: formatFormalBody('anbei erhalten Sie unseren Antrag.', LAWYER),
      papers: [
        createBrief(
          'Fristverlängerung',
          'die Frist zur Berufungserwiderung um zwei Wochen zu verlängern.',
          'Die Besprechung mit dem Bauleiter unserer Mandantin konnte wegen dessen Erkrankung noch nicht stattfinden.',
        ),
      ],
    },
    {
      workday: -48,
      time: '08:57',
      sender: APPEAL_COURT,
      subject: 'Fristverlängerung bewilligt',
      body: formatCourtBody(
        'die Frist zur Berufungserwiderung ist antragsgemäß verlängert.',
      ),
      location: 'caseFolder',
    },
    {
      workday: -36,
      time: '21:18',
      recipients: [APPEAL_COURT],
      subject: 'Berufungserwiderung',
      body: formatFormalBody(
        'anbei reichen wir die Berufungserwiderung ein.',
        LAWYER,
      ),
      papers: [
        createBrief(
          'Berufungserwiderung',
          'die Berufung zurückzuweisen.',
          'Die Verladerampe ist in der Baubeschreibung enthalten. Eine Änderung hat unsere Mandantin nicht angeordnet.',
        ),
      ],
    },
    {
      workday: -19,
      time: '12:22',
      sender: APPEAL_COURT,
      subject: 'Mitteilung der Senatsbesetzung',
      body: formatCourtBody(
        'die Berichterstattung hat Richterin am Oberlandesgericht Vorlage übernommen.',
      ),
      location: 'caseFolder',
    },
    {
      workday: -3,
      time: '14:05',
      sender: APPEAL_COURT,
      subject: 'Hinweisbeschluss nach § 522 ZPO',
      body: formatCourtBody(
        'anliegenden Beschluss erhalten Sie gegen Empfangsbekenntnis.',
      ),
      papers: [APPEAL_NOTICE, createOrder('Wiedervorlage nach Fristablauf.')],
      receipt: 'pending',
      isUnread: true,
    },
  ],
};
