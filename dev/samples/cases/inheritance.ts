import { COLLEAGUE, COURT, FIRM, NOTARY } from '../correspondents';
import {
  formatCollegialBody,
  formatCourtBody,
  formatFormalBody,
} from '../messageBodies';
import { createDecision } from '../papers/courtPapers';
import { createBrief, createLetter } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR } from '../sampleDates';

export const INHERITANCE_CASE: SampleCase = {
  holder: FIRM,
  caption: 'Emil Erdacht ./. Edith Erdacht',
  folderPath: ['Erbrecht'],
  referenceByMailbox: {
    [FIRM]: `K-19/${FILING_YEAR}`,
    [COURT]: `3 O 2608/${FILING_YEAR}`,
    [COLLEAGUE]: `265/${FILING_YEAR}`,
    [NOTARY]: `UVZ 1372/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -76,
      time: '16:28',
      recipients: [COURT],
      subject: 'Stufenklage wegen Pflichtteils',
      body: formatFormalBody('anbei reichen wir die Stufenklage ein.', FIRM),
      papers: [
        createBrief(
          'Stufenklage',
          'die Beklagte zur Vorlage eines notariellen Nachlassverzeichnisses zu verurteilen.',
          'Der Kläger ist der einzige Sohn des Erblassers und durch Testament von der Erbfolge ausgeschlossen.',
        ),
      ],
    },
    {
      workday: -61,
      time: '10:37',
      sender: COLLEAGUE,
      subject: 'Anerkenntnis der Auskunftsstufe',
      body: formatCollegialBody(
        'meine Mandantin wird den Auskunftsanspruch anerkennen.',
        COLLEAGUE,
      ),
      location: 'caseFolder',
    },
    {
      workday: -54,
      time: '09:11',
      sender: COURT,
      subject: 'Teilanerkenntnisurteil',
      body: formatCourtBody(
        'anliegendes Urteil erhalten Sie gegen Empfangsbekenntnis.',
      ),
      papers: [
        createDecision(
          'Teilanerkenntnisurteil',
          'Die Beklagte wird verurteilt, Auskunft über den Nachlass zu erteilen.',
          'Die Entscheidung beruht auf dem Anerkenntnis der Beklagten.',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -20,
      time: '14:49',
      sender: NOTARY,
      subject: 'Notarielles Nachlassverzeichnis',
      body: formatFormalBody('anbei erhalten Sie eine Abschrift.', NOTARY),
      papers: [
        createLetter(
          'Nachlassverzeichnis',
          'Aktiva: Eigentumswohnung 520.000,00 €, Bankguthaben 61.840,12 €.',
          'Passiva: Beerdigungskosten 9.215,00 €.',
        ),
      ],
      location: 'caseFolder',
    },
    {
      workday: -10,
      time: '11:56',
      recipients: [COLLEAGUE],
      subject: 'Bezifferung des Pflichtteils',
      body: formatCollegialBody('anbei erhalten Sie unsere Berechnung.', FIRM),
      papers: [
        createLetter(
          'Berechnung',
          'Ein Viertel des Nachlasswerts von 572.625,12 € sind 143.156,28 €.',
        ),
      ],
      receipt: 'confirmed',
    },
    {
      workday: -4,
      time: '08:53',
      sender: COURT,
      subject: 'Sachstandsanfrage',
      body: formatCourtBody(
        'bitte teilen Sie binnen zwei Wochen mit, ob die Zahlungsstufe aufgerufen wird.',
      ),
      isUnread: true,
    },
  ],
};
