import Papa from 'papaparse';

export interface CsvRow {
  /** The line of the file on which the row starts, counted from 1. */
  lineNumber: number;
  /** In Unicode NFC, trimmed, with single spaces between words. */
  cells: string[];
  /** The index of a cell whose quotation marks do not pair up. */
  misquotedCellIndex?: number;
}

/** Papa Parse treats a quote as data unless it is the cell's first character. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedCell = `(?<=^|${delimiter}) *((?:"[^"]*")+)`;
  return text.replace(new RegExp(quotedCell, 'gm'), '$1');
}

function normalizeCell(cell: string): string {
  return cell.replace(/\s+/g, ' ').trim().normalize();
}

/** Omits empty rows. */
export function parseCsv(text: string, delimiter: string): CsvRow[] {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const input = `${removeSpacesBeforeQuotes(normalizedText, delimiter)}\n`;
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      const cells = data.map(normalizeCell);
      if (errors.length > 0) {
        const index = cells.findIndex(cell => cell.includes('"'));
        const misquotedCellIndex = index === -1 ? cells.length - 1 : index;
        rows.push({ lineNumber, cells, misquotedCellIndex });
      } else if (cells.some(cell => cell !== '')) {
        rows.push({ lineNumber, cells });
      }
      lineNumber += data.join('').split('\n').length;
    },
  });
  return rows;
}
