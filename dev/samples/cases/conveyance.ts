import { LAWYER, NOTARY } from '../correspondents';
import { formatFormalBody } from '../messageBodies';
import { createLetter } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR, formatWorkday } from '../sampleDates';

export const CONVEYANCE_CASE: SampleCase = {
  holder: LAWYER,
  caption: 'Grundstückskauf Entwurfsweg 5, Musterhausen',
  folderPath: ['Immobilien'],
  referenceByMailbox: {
    [LAWYER]: `273/${FILING_YEAR} JB`,
    [NOTARY]: `UVZ 1408/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -21,
      time: '10:50',
      recipients: [NOTARY],
      subject: 'Beurkundungsauftrag Entwurfsweg 5',
      body: formatFormalBody(
        'wir bitten für die Käuferin um den Entwurf eines Kaufvertrags.',
        LAWYER,
      ),
    },
    {
      workday: -15,
      time: '15:06',
      sender: NOTARY,
      subject: 'Grundbuchstand Entwurfsweg 5',
      body: formatFormalBody(
        'anbei erhalten Sie das Ergebnis unserer Einsicht in das Grundbuch.',
        NOTARY,
      ),
      papers: [
        createLetter(
          'Grundbuchstand',
          'Abteilung II: Geh- und Fahrtrecht für den Eigentümer des Nachbargrundstücks.',
          'Abteilung III: Grundschuld ohne Brief zu 180.000,00 €.',
        ),
      ],
      location: 'caseFolder',
    },
    {
      workday: -8,
      time: '08:30',
      sender: NOTARY,
      subject: 'Geänderte Öffnungszeiten',
      body: formatFormalBody(
        'unser Büro ist freitags künftig bis 14:00 Uhr geöffnet.',
        NOTARY,
      ),
      location: 'trash',
    },
    {
      workday: -3,
      time: '09:41',
      sender: NOTARY,
      subject: 'Entwurf Kaufvertrag',
      body: formatFormalBody(
        `anbei erhalten Sie den Entwurf. Zur Beurkundung schlagen wir den ${formatWorkday(14)} vor.`,
        NOTARY,
      ),
      papers: [
        createLetter(
          'Entwurf Kaufvertrag',
          '§ 1 Der Verkäufer verkauft der Käuferin das Grundstück mit allen Bestandteilen.',
          '§ 2 Der Kaufpreis beträgt 640.000,00 €. Er ist zwei Wochen nach der Mitteilung fällig, dass die Vormerkung eingetragen und die Lastenfreistellung gesichert ist.',
          '§ 3 Besitz, Nutzungen und Lasten gehen mit der Zahlung des Kaufpreises über.',
        ),
      ],
    },
  ],
};
