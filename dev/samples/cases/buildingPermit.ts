import { BUILDING_AUTHORITY, FIRM } from '../correspondents';
import { formatFormalBody } from '../messageBodies';
import { createLetter } from '../papers/lawyerPapers';
import type { SampleCase } from '../sampleCase';
import { FILING_YEAR, formatWorkday } from '../sampleDates';

export const BUILDING_PERMIT_CASE: SampleCase = {
  holder: FIRM,
  caption: 'Bauantrag der Hofgut Blaupause KG',
  folderPath: ['Öffentliches Baurecht'],
  referenceByMailbox: {
    [FIRM]: `K-44/${FILING_YEAR}`,
    [BUILDING_AUTHORITY]: `BA-602-119/${FILING_YEAR}`,
  },
  messages: [
    {
      workday: -24,
      time: '08:19',
      sender: BUILDING_AUTHORITY,
      subject: 'Anhörung zum Bauantrag',
      body: formatFormalBody(
        'Sie erhalten Gelegenheit, sich binnen eines Monats zu äußern.',
        BUILDING_AUTHORITY,
      ),
      papers: [
        createLetter(
          'Anhörung',
          'Wir beabsichtigen, den Antrag abzulehnen, weil das Vorhaben im Außenbereich liegt.',
        ),
      ],
      receipt: 'confirmed',
      location: 'caseFolder',
    },
    {
      workday: -11,
      time: '17:37',
      recipients: [BUILDING_AUTHORITY],
      subject: 'Stellungnahme zur Anhörung',
      body: formatFormalBody('anbei erhalten Sie unsere Stellungnahme.', FIRM),
      papers: [
        createLetter(
          'Stellungnahme',
          'Der Hofladen dient einem landwirtschaftlichen Betrieb und ist nach § 35 Abs. 1 Nr. 1 BauGB zulässig.',
        ),
      ],
    },
    {
      workday: -2,
      time: '13:03',
      sender: BUILDING_AUTHORITY,
      subject: 'Ortstermin am Hofgut',
      body: formatFormalBody(
        `wir besichtigen das Grundstück am ${formatWorkday(6)} um 9:00 Uhr.`,
        BUILDING_AUTHORITY,
      ),
    },
    {
      workday: 0,
      time: '07:15',
      sender: BUILDING_AUTHORITY,
      subject: 'Nachforderung von Unterlagen',
      body: formatFormalBody(
        'bitte legen Sie zum Ortstermin eine Betriebsbeschreibung vor.',
        BUILDING_AUTHORITY,
      ),
      isUnread: true,
    },
  ],
};
