import { LABOUR_COUNSEL, LAWYER } from '../correspondents';
import {
  formatCollegialBody,
  formatCourtBody,
  formatFormalBody,
} from '../messageBodies';
import { createSummons } from '../papers/courtPapers';
import { createBrief, createLetter } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR } from '../sampleDates';

const LABOUR_COURT = 'Arbeitsgericht Köln';

export const DISMISSAL_CASE: SampleCase = {
  holder: LAWYER,
  caption: 'Petra Platzhalter ./. Rheinmodell Verlag GmbH',
  folderPath: ['Arbeitsrecht'],
  referenceByMailbox: {
    [LAWYER]: `261/${FILING_YEAR} JB`,
    [LABOUR_COURT]: `7 Ca 8120/${FILING_YEAR}`,
    [LABOUR_COUNSEL]: `ÖR-77/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -27,
      time: '14:36',
      recipients: [LABOUR_COURT],
      subject: 'Kündigungsschutzklage Platzhalter ./. Rheinmodell',
      body: formatFormalBody('anbei reichen wir die Klage ein.', LAWYER),
      papers: [
        createBrief(
          'Kündigungsschutzklage',
          'festzustellen, dass das Arbeitsverhältnis durch die Kündigung nicht aufgelöst ist.',
          'Die Klägerin ist seit elf Jahren als Lektorin beschäftigt. Die Kündigung ist sozial ungerechtfertigt. Die ordnungsgemäße Anhörung des Betriebsrats wird bestritten.',
        ),
      ],
    },
    {
      workday: -25,
      time: '09:14',
      sender: LABOUR_COURT,
      subject: 'Eingangsbestätigung und Aktenzeichen',
      body: formatCourtBody(
        'Ihre Klage ist eingegangen und wird unter dem angegebenen Aktenzeichen geführt.',
      ),
      location: 'caseFolder',
    },
    {
      workday: -18,
      time: '11:02',
      sender: LABOUR_COUNSEL,
      subject: 'Vertretungsanzeige Rheinmodell Verlag',
      body: formatCollegialBody(
        'ich zeige an, dass ich die Beklagte vertrete.',
        LABOUR_COUNSEL,
      ),
      location: 'caseFolder',
    },
    {
      workday: -14,
      time: '10:27',
      recipients: [LABOUR_COUNSEL],
      subject: 'Zwischenzeugnis für Frau Platzhalter',
      body: formatCollegialBody('anbei erhalten Sie unseren Entwurf.', LAWYER),
      papers: [
        createLetter(
          'Zeugnisentwurf',
          'Frau Platzhalter erfüllt ihre Aufgaben stets zu unserer vollsten Zufriedenheit.',
        ),
      ],
      receipt: 'rejected',
      rejectReason:
        'Der Inhalt ist unvollständig: Die Tätigkeitsbeschreibung fehlt.',
    },
    {
      workday: -9,
      time: '15:49',
      sender: LABOUR_COUNSEL,
      subject: 'Abfindungsangebot',
      body: formatCollegialBody(
        'meine Mandantin bietet ein halbes Bruttomonatsgehalt je Beschäftigungsjahr an.',
        LABOUR_COUNSEL,
      ),
      papers: [
        createLetter(
          'Abfindungsangebot',
          'Das Arbeitsverhältnis endet mit Ablauf der Kündigungsfrist. Die Beklagte zahlt eine Abfindung von 24.750,00 € brutto.',
        ),
      ],
      location: 'caseFolder',
    },
    {
      workday: -3,
      time: '16:20',
      sender: LABOUR_COURT,
      subject: 'Ladung zum Gütetermin',
      body: formatCourtBody(
        'anliegend erhalten Sie die Ladung zum Gütetermin.',
      ),
      papers: [createSummons('Güteverhandlung', 12)],
      receipt: 'confirmed',
    },
    {
      workday: -1,
      time: '09:33',
      sender: LABOUR_COUNSEL,
      subject: 'Terminskollision am Tag der Güteverhandlung',
      body: formatCollegialBody(
        'ich bin an diesem Vormittag bereits anderweitig geladen. Wären Sie mit einer Verlegung auf den Nachmittag einverstanden?',
        LABOUR_COUNSEL,
      ),
    },
    {
      workday: -1,
      time: '12:08',
      recipients: [LABOUR_COUNSEL],
      subject: 'Re: Terminskollision am Tag der Güteverhandlung',
      body: formatCollegialBody(
        'mit einer Verlegung auf 14:00 Uhr bin ich einverstanden.',
        LAWYER,
      ),
    },
  ],
};
