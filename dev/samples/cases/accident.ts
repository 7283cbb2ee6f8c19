import { COLLEAGUE, LAWYER } from '../correspondents';
import {
  formatCollegialBody,
  formatCourtBody,
  formatFormalBody,
} from '../messageBodies';
import { createOrder, createSummons } from '../papers/courtPapers';
import { createBrief, createLetter } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR } from '../sampleDates';

const LOCAL_COURT = 'Amtsgericht München';

export const ACCIDENT_CASE: SampleCase = {
  holder: LAWYER,
  caption: 'Frieda Fiktiv ./. Exempel Versicherung AG',
  folderPath: ['Verkehrsrecht'],
  referenceByMailbox: {
    [LAWYER]: `239/${FILING_YEAR} JB`,
    [LOCAL_COURT]: `344 C 15802/${FILING_YEAR}`,
    [COLLEAGUE]: `402/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -58,
      time: '11:24',
      recipients: [LOCAL_COURT],
      subject: 'Klage Fiktiv ./. Exempel Versicherung',
      body: formatFormalBody('anbei reichen wir die Klage ein.', LAWYER),
      papers: [
        createBrief(
          'Klageschrift',
          'die Beklagte zur Zahlung von 4.187,35 € zu verurteilen.',
          'Der Versicherungsnehmer der Beklagten missachtete beim Ausfahren aus einer Tiefgarage den Vorrang der Klägerin.',
        ),
      ],
    },
    {
      workday: -56,
      time: '08:36',
      sender: LOCAL_COURT,
      subject: 'Anforderung des Gerichtskostenvorschusses',
      body: formatCourtBody(
        'die Klage wird nach Eingang des Vorschusses zugestellt.',
      ),
      location: 'caseFolder',
    },
    {
      workday: -40,
      time: '15:12',
      sender: LOCAL_COURT,
      subject: 'Klageerwiderung zur Stellungnahme',
      body: formatCourtBody(
        'anliegenden Schriftsatz erhalten Sie zur Stellungnahme.',
      ),
      papers: [
        createBrief(
          'Klageerwiderung',
          'die Klage abzuweisen.',
          'Die Klägerin fuhr erheblich zu schnell.',
        ),
        createOrder('Die Klägerin kann binnen drei Wochen Stellung nehmen.'),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -29,
      time: '19:02',
      recipients: [LOCAL_COURT],
      subject: 'Replik und Zeugenbenennung',
      body: formatFormalBody('anbei reichen wir die Replik ein.', LAWYER),
      papers: [
        createBrief(
          'Replik',
          'den Zeugen Norbert Nachbar zu laden.',
          'Der Zeuge hat den Unfall vom Gehweg aus beobachtet.',
        ),
      ],
    },
    {
      workday: -13,
      time: '10:45',
      sender: LOCAL_COURT,
      subject: 'Ladung zur Beweisaufnahme',
      body: formatCourtBody('anliegend erhalten Sie die Ladung.'),
      papers: [createSummons('Beweisaufnahme', 18)],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -7,
      time: '12:31',
      sender: COLLEAGUE,
      subject: 'Teilzahlung der Exempel Versicherung',
      body: formatCollegialBody(
        'anbei erhalten Sie die Abrechnung meiner Mandantin.',
        COLLEAGUE,
      ),
      papers: [
        createLetter(
          'Abrechnung',
          'Ohne Anerkennung einer Rechtspflicht zahlen wir 2.093,68 €.',
        ),
      ],
    },
    {
      workday: -2,
      time: '09:20',
      recipients: [LOCAL_COURT],
      subject: 'Teilerledigungserklärung',
      body: formatFormalBody('anbei erhalten Sie unseren Schriftsatz.', LAWYER),
      papers: [
        createBrief(
          'Teilerledigung',
          'der Beklagten die Kosten des erledigten Teils aufzuerlegen.',
          'Die Beklagte hat nach Rechtshängigkeit 2.093,68 € gezahlt.',
        ),
      ],
    },
  ],
};
