import type { Paper } from '../sampleCase';

function getFileName(title: string): string {
  return `${title.replaceAll(' ', '_')}.pdf`;
}

export function createBrief(
  title: string,
  motion: string,
  ...reasons: string[]
): Paper {
  return {
    fileName: getFileName(title),
    title,
    sections: [
      {
        paragraphs: [
          `Namens und in Vollmacht unserer Partei beantragen wir, ${motion}`,
        ],
      },
      {
        heading: 'Begründung',
        paragraphs: [
          ...reasons,
          'Sollte das Gericht weiteren Vortrag für erforderlich halten, bitten wir um einen Hinweis.',
        ],
      },
    ],
  };
}

export function createLetter(title: string, ...paragraphs: string[]): Paper {
  return { fileName: getFileName(title), title, sections: [{ paragraphs }] };
}
