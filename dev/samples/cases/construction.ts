import { COLLEAGUE, COURT, LAWYER } from '../correspondents';
import {
  formatCollegialBody,
  formatCourtBody,
  formatFormalBody,
} from '../messageBodies';
import {
  createDecision,
  createMinutes,
  createOrder,
  createSummons,
} from '../papers/courtPapers';
import { JUDGMENT } from '../papers/judgment';
import { createBrief, createLetter } from '../papers/lawyerPapers';
import { createPhotoFile } from '../photo';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR, formatWorkday } from '../sampleDates';
import { createTextFile } from '../sampleFile';

const COURT_RECORD_XML = `<?xml version="1.0" encoding="UTF-8"?>
<nachricht.gds.uebermittlungSchriftgutobjekte.0005005 xmlns="http://www.xjustiz.de">
  <nachrichtenkopf>
    <aktenzeichen.absender>12 O 4711/${FILING_YEAR}</aktenzeichen.absender>
  </nachrichtenkopf>
</nachricht.gds.uebermittlungSchriftgutobjekte.0005005>
`;

const COST_ESTIMATE_RTF = String.raw`{\rtf1\ansi Unterfangung der Nordwand: 84.300 EUR\par Hallenboden: 28.100 EUR}`;

export const CONSTRUCTION_CASE: SampleCase = {
  holder: LAWYER,
  caption: 'Nordlicht Logistik GmbH ./. Hafenbau Probe AG',
  folderPath: ['Nordlicht ./. Hafenbau'],
  referenceByMailbox: {
    [LAWYER]: `204/${FILING_YEAR} JB`,
    [COURT]: `12 O 4711/${FILING_YEAR}`,
    [COLLEAGUE]: `318/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -120,
      time: '15:42',
      recipients: [COURT],
      subject: 'Klage Nordlicht ./. Hafenbau',
      body: formatFormalBody(
        'anbei reichen wir die Klageschrift nebst Anlage K1 ein.',
        LAWYER,
      ),
      papers: [
        createBrief(
          'Klageschrift',
          'die Beklagte zur Zahlung von 112.400,00 € nebst Zinsen zu verurteilen.',
          'Die Beklagte errichtete für die Klägerin eine Lagerhalle. Deren Nordwand ist gerissen, weil die Fundamente nicht frostfrei gegründet sind. Beweis: Sachverständigengutachten.',
        ),
        createLetter(
          'Anlage K1',
          'Wir fordern Sie auf, die Risse an der Nordwand der Halle binnen sechs Wochen zu beseitigen.',
        ),
      ],
    },
    {
      workday: -112,
      time: '09:05',
      sender: COURT,
      subject: 'Anordnung des schriftlichen Vorverfahrens',
      body: formatCourtBody('anliegende Verfügung erhalten Sie zur Kenntnis.'),
      papers: [
        createOrder(
          'Es wird ein schriftliches Vorverfahren durchgeführt (§ 276 ZPO).',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -92,
      time: '17:31',
      sender: COLLEAGUE,
      subject: 'Klageerwiderung (Zustellung von Anwalt zu Anwalt)',
      body: formatCollegialBody(
        'anbei stelle ich Ihnen die Klageerwiderung gemäß § 195 ZPO zu.',
        COLLEAGUE,
      ),
      papers: [
        createBrief(
          'Klageerwiderung',
          'die Klage abzuweisen.',
          'Die Risse beruhen allein auf den Schwerlastregalen, die die Klägerin nachträglich an der Wand verankert hat.',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -80,
      time: '10:18',
      sender: COURT,
      subject: 'Beweisbeschluss',
      body: formatCourtBody(
        'anliegenden Beschluss erhalten Sie mit der Bitte, den Auslagenvorschuss binnen drei Wochen einzuzahlen.',
      ),
      papers: [
        createDecision(
          'Beweisbeschluss',
          'Über die Ursache der Risse ist ein schriftliches Gutachten einzuholen.',
          'Die Ursache ist streitig und entscheidungserheblich.',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -34,
      time: '11:47',
      sender: COURT,
      subject: 'Ladung zur mündlichen Verhandlung',
      body: formatCourtBody('anliegend erhalten Sie die Ladung zum Termin.'),
      papers: [createSummons('mündlichen Verhandlung', -16)],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -22,
      time: '18:09',
      recipients: [COLLEAGUE, COURT],
      subject: 'Stellungnahme zum Gutachten',
      body: formatFormalBody(
        'anbei erhalten Sie unsere Stellungnahme. Der Gegenseite stellen wir sie von Anwalt zu Anwalt zu.',
        LAWYER,
      ),
      papers: [
        createBrief(
          'Stellungnahme',
          'den Sachverständigen zur Erläuterung seines Gutachtens zu laden.',
          'Das Gutachten bestätigt den Gründungsmangel, äußert sich aber nicht zum Hallenboden.',
        ),
      ],
      receipt: 'confirmed',
    },
    {
      workday: -6,
      time: '13:26',
      sender: COLLEAGUE,
      subject: 'Lichtbild und Kostenaufstellung vom Ortstermin',
      body: formatCollegialBody(
        'wie besprochen erhalten Sie das Lichtbild der Nordwand und unsere Kostenaufstellung.',
        COLLEAGUE,
      ),
      files: [
        createPhotoFile('Riss_Nordwand.png'),
        createTextFile(
          'Kostenaufstellung.rtf',
          COST_ESTIMATE_RTF,
          'application/rtf',
        ),
      ],
    },
    {
      workday: -4,
      time: '09:52',
      sender: COURT,
      subject: 'Streitwertbeschluss',
      body: formatCourtBody('anliegenden Beschluss erhalten Sie zur Kenntnis.'),
      papers: [
        createDecision(
          'Streitwertbeschluss',
          'Der Streitwert wird auf 112.400,00 € festgesetzt.',
          'Maßgeblich ist der bezifferte Klageantrag.',
        ),
      ],
      isUnread: true,
      location: 'caseFolder',
    },
    {
      workday: -1,
      time: '17:14',
      recipients: [COLLEAGUE],
      subject: 'Aufforderung zur Sicherung der Nordwand',
      body: formatCollegialBody(
        'anliegendes Schreiben erhalten Sie mit der Bitte um Empfangsbekenntnis.',
        LAWYER,
      ),
      papers: [
        createLetter(
          'Aufforderung',
          'Die Risse haben sich vergrößert. Wir fordern Ihre Mandantin auf, die Wand binnen einer Woche abzustützen.',
        ),
      ],
      receipt: 'pending',
    },
    {
      workday: 0,
      time: '07:48',
      sender: COLLEAGUE,
      subject: 'Vergleichsvorschlag Nordlicht ./. Hafenbau',
      body: formatCollegialBody(
        `zur Vermeidung einer zweiten Instanz unterbreitet meine Mandantin den anliegenden Vorschlag. Sie hält sich daran bis zum ${formatWorkday(10)} gebunden.`,
        COLLEAGUE,
      ),
      papers: [
        createLetter(
          'Vergleichsvorschlag',
          '1. Die Beklagte zahlt an die Klägerin 90.000,00 €. Damit sind alle Ansprüche wegen der Nordwand und des Hallenbodens abgegolten.',
          '2. Die Kosten des Vergleichs werden gegeneinander aufgehoben.',
        ),
      ],
      isUnread: true,
    },
    {
      workday: 0,
      time: '08:12',
      sender: COURT,
      subject: `Endurteil vom ${formatWorkday(-2)}`,
      body: formatCourtBody(
        'anliegend erhalten Sie eine beglaubigte Abschrift des Urteils nebst Protokoll.',
      ),
      papers: [
        JUDGMENT,
        createMinutes(
          -16,
          `Termin zur Verkündung einer Entscheidung wird bestimmt auf den ${formatWorkday(-2)}.`,
        ),
      ],
      files: [
        createTextFile(
          'xjustiz_nachricht.xml',
          COURT_RECORD_XML,
          'application/xml',
        ),
      ],
      receipt: 'pending',
      isUnread: true,
    },
  ],
};
