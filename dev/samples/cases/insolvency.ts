import { ADMINISTRATOR, FIRM } from '../correspondents';
import { formatCollegialBody, formatCourtBody } from '../messageBodies';
import { createDecision } from '../papers/courtPapers';
import { createLetter } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR } from '../sampleDates';

const INSOLVENCY_COURT = 'Amtsgericht München';

export const INSOLVENCY_CASE: SampleCase = {
  holder: FIRM,
  caption: 'Insolvenz der Attrappe Messebau GmbH',
  folderPath: ['Insolvenzen'],
  referenceByMailbox: {
    [FIRM]: `K-31/${FILING_YEAR}`,
    [INSOLVENCY_COURT]: `1507 IN 2290/${FILING_YEAR}`,
    [ADMINISTRATOR]: `IV 412/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -42,
      time: '09:26',
      sender: INSOLVENCY_COURT,
      subject: 'Eröffnung des Insolvenzverfahrens',
      body: formatCourtBody(
        'anliegenden Beschluss erhalten Sie gegen Empfangsbekenntnis.',
      ),
      papers: [
        createDecision(
          'Eröffnungsbeschluss',
          'Über das Vermögen der Schuldnerin wird das Insolvenzverfahren eröffnet.',
          'Die Schuldnerin ist zahlungsunfähig. Die Kosten des Verfahrens sind gedeckt.',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -33,
      time: '14:58',
      recipients: [ADMINISTRATOR],
      subject: 'Forderungsanmeldung',
      body: formatCollegialBody(
        'anbei melden wir die Forderung unserer Mandantin zur Tabelle an.',
        FIRM,
      ),
      papers: [
        createLetter(
          'Forderungsanmeldung',
          'Wir melden eine Kaufpreisforderung von 46.218,90 € im Rang des § 38 InsO an.',
        ),
      ],
      receipt: 'confirmed',
    },
    {
      workday: -17,
      time: '11:13',
      sender: ADMINISTRATOR,
      subject: 'Nachweise zur angemeldeten Forderung',
      body: formatCollegialBody(
        'bitte reichen Sie die Lieferscheine zu den letzten drei Rechnungen nach.',
        ADMINISTRATOR,
      ),
      location: 'caseFolder',
    },
    {
      workday: -5,
      time: '10:01',
      sender: INSOLVENCY_COURT,
      subject: 'Auszug aus der Insolvenztabelle',
      body: formatCourtBody('anliegend erhalten Sie den Tabellenauszug.'),
      papers: [
        createLetter(
          'Tabellenauszug',
          'Laufende Nummer 27: festgestellt in Höhe von 39.800,00 €, im Übrigen bestritten.',
        ),
      ],
    },
    {
      workday: -1,
      time: '16:44',
      sender: ADMINISTRATOR,
      subject:
        'Anfechtung der Zahlungen aus den letzten drei Monaten vor dem Eröffnungsantrag und Aufforderung zur Rückgewähr an die Masse',
      body: formatCollegialBody(
        'anliegendes Schreiben erhalten Sie gegen Empfangsbekenntnis.',
        ADMINISTRATOR,
      ),
      papers: [
        createLetter(
          'Anfechtung',
          'Ich fechte Zahlungen von insgesamt 12.600,00 € nach § 130 InsO an und bitte um Rückgewähr binnen drei Wochen.',
        ),
      ],
      receipt: 'pending',
      isUnread: true,
    },
  ],
};
