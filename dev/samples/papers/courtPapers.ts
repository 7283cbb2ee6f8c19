import type { Paper } from '../sampleCase';
import { formatWorkday, getWorkday } from '../sampleDates';

export function createOrder(...rulings: string[]): Paper {
  return {
    fileName: 'Verfügung.pdf',
    title: 'Verfügung',
    sections: [
      { paragraphs: rulings },
      {
        heading: 'Hinweise',
        paragraphs: [
          'Eine Frist ist nur gewahrt, wenn der Schriftsatz vor ihrem Ablauf bei Gericht eingeht. Verspätetes Vorbringen kann zurückgewiesen werden.',
          'Bitte geben Sie bei allen Schreiben das Aktenzeichen an.',
        ],
      },
    ],
  };
}

export function createDecision(
  title: string,
  ruling: string,
  reasons: string,
): Paper {
  return {
    fileName: `${title}.pdf`,
    title,
    sections: [
      { paragraphs: [ruling] },
      { heading: 'Gründe', paragraphs: [reasons] },
    ],
  };
}

export function createSummons(purpose: string, hearingWorkday: number): Paper {
  return {
    fileName: 'Ladung.pdf',
    title: 'Ladung',
    sections: [
      {
        paragraphs: [
          `Termin zur ${purpose} ist bestimmt auf den ${formatWorkday(hearingWorkday)}, 10:30 Uhr, Sitzungssaal 214. Zu diesem Termin werden Sie hiermit geladen.`,
          'Das persönliche Erscheinen der Parteien wird zur Aufklärung des Sachverhalts und für einen Güteversuch angeordnet.',
        ],
      },
      {
        heading: 'Folgen des Ausbleibens',
        paragraphs: [
          'Erscheint eine Partei nicht und ist sie auch nicht ordnungsgemäß vertreten, kann auf Antrag ein Versäumnisurteil ergehen oder nach Lage der Akten entschieden werden. Die säumige Partei trägt dann auch die Kosten.',
          'Bleibt eine Partei, deren persönliches Erscheinen angeordnet ist, ohne genügende Entschuldigung aus, kann gegen sie ein Ordnungsgeld festgesetzt werden. Das gilt nicht, wenn sie einen Vertreter entsendet, der zur Aufklärung des Sachverhalts in der Lage und zu einem Vergleichsabschluss ermächtigt ist.',
        ],
      },
      {
        heading: 'Einlass',
        paragraphs: [
          'Am Eingang finden Kontrollen statt. Bitte bringen Sie diese Ladung und einen Lichtbildausweis mit und planen Sie Wartezeit ein.',
        ],
      },
    ],
  };
}

export function createMinutes(hearingWorkday: number, outcome: string): Paper {
  return {
    fileName: `Protokoll_${getWorkday(hearingWorkday)}.pdf`,
    title: 'Protokoll',
    sections: [
      {
        paragraphs: [
          `aufgenommen in der öffentlichen Sitzung vom ${formatWorkday(hearingWorkday)}. Bei Aufruf der Sache erscheinen die Parteien mit ihren Prozessbevollmächtigten.`,
          'Die Sach- und Rechtslage wird erörtert. Eine gütliche Einigung kommt nicht zustande.',
        ],
      },
      { heading: 'Beschlossen und verkündet', paragraphs: [outcome] },
    ],
  };
}
