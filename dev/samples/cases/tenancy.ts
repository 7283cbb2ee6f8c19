import { LAWYER, TENANCY_COUNSEL } from '../correspondents';
import {
  formatCollegialBody,
  formatCourtBody,
  formatFormalBody,
} from '../messageBodies';
import {
  createDecision,
  createMinutes,
  createSummons,
} from '../papers/courtPapers';
import { createBrief } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR } from '../sampleDates';

const LOCAL_COURT = 'Amtsgericht Fürth (Bayern)';

export const TENANCY_CASE: SampleCase = {
  holder: LAWYER,
  caption: 'Wohnbau Schablone eG ./. Theo Testmann',
  folderPath: ['Mietrecht'],
  referenceByMailbox: {
    [LAWYER]: `88/${FILING_YEAR} JB`,
    [LOCAL_COURT]: `330 C 902/${FILING_YEAR}`,
    [TENANCY_COUNSEL]: `E-51/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -101,
      time: '13:11',
      recipients: [LOCAL_COURT],
      subject: 'Klage auf Zahlung rückständiger Miete',
      body: formatFormalBody('anbei reichen wir die Klage ein.', LAWYER),
      papers: [
        createBrief(
          'Klageschrift',
          'den Beklagten zur Zahlung von 3.420,00 € zu verurteilen.',
          'Der Beklagte hat die Miete neun Monate lang gemindert, obwohl die Wohnung keinen Mangel aufweist.',
        ),
      ],
    },
    {
      workday: -72,
      time: '10:09',
      sender: LOCAL_COURT,
      subject: 'Terminsladung',
      body: formatCourtBody('anliegend erhalten Sie die Ladung.'),
      papers: [createSummons('Güteverhandlung', -55)],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -53,
      time: '08:44',
      sender: LOCAL_COURT,
      subject: 'Sitzungsprotokoll',
      body: formatCourtBody('anliegend erhalten Sie das Protokoll.'),
      papers: [
        createMinutes(
          -55,
          'Die Parteien erhalten Gelegenheit, binnen drei Wochen über einen Vergleich zu verhandeln.',
        ),
      ],
      location: 'caseFolder',
    },
    {
      workday: -45,
      time: '16:55',
      sender: TENANCY_COUNSEL,
      subject: 'Ratenzahlung Testmann',
      body: formatCollegialBody(
        'mein Mandant kann 2.700,00 € in neun Monatsraten zahlen.',
        TENANCY_COUNSEL,
      ),
      location: 'caseFolder',
    },
    {
      workday: -38,
      time: '11:20',
      sender: LOCAL_COURT,
      subject: 'Beschluss nach § 278 Abs. 6 ZPO',
      body: formatCourtBody(
        'anliegenden Beschluss erhalten Sie gegen Empfangsbekenntnis.',
      ),
      papers: [
        createDecision(
          'Beschluss',
          'Es wird festgestellt, dass ein Vergleich über 2.700,00 € zustande gekommen ist.',
          'Beide Parteien haben den Vorschlag durch Schriftsatz angenommen.',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -30,
      time: '09:38',
      recipients: [LOCAL_COURT],
      subject: 'Kostenfestsetzungsantrag',
      body: formatFormalBody('anbei erhalten Sie unseren Antrag.', LAWYER),
      papers: [
        createBrief(
          'Kostenfestsetzungsantrag',
          'die zu erstattenden Kosten auf 912,40 € festzusetzen.',
          'Die Kostenquote ergibt sich aus dem Vergleich.',
        ),
      ],
    },
    {
      workday: -12,
      time: '14:17',
      sender: TENANCY_COUNSEL,
      subject: 'Abwesenheit der Kanzlei',
      body: formatCollegialBody(
        'meine Kanzlei ist in der kommenden Woche nicht besetzt.',
        TENANCY_COUNSEL,
      ),
      location: 'trash',
    },
    {
      workday: -3,
      time: '11:32',
      sender: LOCAL_COURT,
      subject: 'Kostenfestsetzungsbeschluss',
      body: formatCourtBody(
        'anliegenden Beschluss erhalten Sie gegen Empfangsbekenntnis.',
      ),
      papers: [
        createDecision(
          'Kostenfestsetzungsbeschluss',
          'Die zu erstattenden Kosten werden auf 874,10 € festgesetzt.',
          'Auf die beigefügte Berechnung wird Bezug genommen.',
        ),
      ],
      receipt: 'rejected',
      rejectReason:
        'Der Inhalt ist unvollständig: Die Berechnung, auf die der Beschluss Bezug nimmt, fehlt.',
    },
  ],
};
