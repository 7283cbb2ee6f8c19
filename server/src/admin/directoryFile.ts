import {
  createTextSchema,
  directoryKindSchema,
  MAX_NAME_LENGTH,
  safeIdSchema,
} from '@siegelpost/contract';
import { z } from 'zod';

import type { MailboxRecord } from '../mailboxes/importMailboxes';
import { OperatorError } from '../operatorError';
import { type CsvRow, parseCsv } from './parseCsv';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 20_000;
const MAX_REPORTED_ERRORS = 20;
const MAX_QUOTED_VALUE_LENGTH = 60;

const textSchema = createTextSchema(1, MAX_NAME_LENGTH).regex(
  /^[^\p{Cc}\uFFFD]*$/u,
  'Expected no control or replacement characters; check --encoding',
);

/** An empty cell is null, and a column that the file lacks is undefined. */
const recordSchema = z.object({
  safeId: safeIdSchema,
  name: textSchema,
  kind: z.string().toLowerCase().pipe(directoryKindSchema),
  firm: textSchema.nullish(),
  street: textSchema.nullish(),
  postcode: z
    .string()
    .regex(/^(\d{5}|[1-9]\d{3})$/, 'Expected 5 digits')
    // Spreadsheets drop the leading zero of 01067.
    .transform(postcode => postcode.padStart(5, '0'))
    .nullish(),
  city: textSchema.nullish(),
  ownerName: textSchema.nullish(),
});

type Column = keyof MailboxRecord;
const COLUMNS: Column[] = recordSchema.keyof().options;
const REQUIRED_COLUMNS: Column[] = ['safeId', 'name', 'kind'];

interface Header extends CsvRow {
  delimiter: string;
  /** By cell index; undefined for a column that is not imported. */
  columns: (Column | undefined)[];
}

interface DirectoryFile {
  records: MailboxRecord[];
  ignoredColumns: string[];
}

interface CellError {
  cellIndex: number;
  message: string;
}

function decodeText(bytes: Uint8Array, encoding: string): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as ISO 8859-1.
    return decoder.decode(bytes, { stream: true }) + decoder.decode();
  } catch {
    throw new OperatorError(
      `The file cannot be read as ${encoding}. Name its encoding with --encoding, such as --encoding windows-1252 or --encoding utf-16le.`,
    );
  }
}

/** Matches `SAFE-ID` and `Owner name` too. */
function findColumn(title: string): Column | undefined {
  const key = title.replace(/[ _-]/g, '').toLowerCase();
  return COLUMNS.find(column => column.toLowerCase() === key);
}

/** The header is the row, under any delimiter, with the most known titles. */
function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap(delimiter =>
    parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).map(row => {
      const columns = row.cells.map(findColumn);
      const knownCount = columns.filter(Boolean).length;
      return { ...row, delimiter, columns, knownCount };
    }),
  ).sort((a, b) => b.knownCount - a.knownCount);
  if (!header?.knownCount) {
    throw new OperatorError(
      `No header row found. Expected the columns ${REQUIRED_COLUMNS.join(', ')}, separated by commas, semicolons or tabs. For a file that is not UTF-8, pass --encoding.`,
    );
  }
  return header;
}

function validateHeader({ columns, lineNumber }: Header): void {
  const missing = REQUIRED_COLUMNS.find(column => !columns.includes(column));
  if (missing) {
    throw new OperatorError(
      `Line ${lineNumber}: the header lacks the required column ${missing}`,
    );
  }
  const repeated = columns.find(
    (column, index) => column && columns.indexOf(column) !== index,
  );
  if (repeated) {
    throw new OperatorError(
      `Line ${lineNumber}: the header has the column ${repeated} twice`,
    );
  }
}

function parseRecord(row: CsvRow, header: Header): MailboxRecord | CellError {
  if (row.misquotedCellIndex !== undefined) {
    const message = 'Expected a closing quotation mark at the end of the cell';
    return { cellIndex: row.misquotedCellIndex, message };
  }
  const lastCellIndex = row.cells.findLastIndex(Boolean);
  if (lastCellIndex > header.cells.findLastIndex(Boolean)) {
    const message =
      'Expected no cell after the last column; quote values that contain the delimiter';
    return { cellIndex: lastCellIndex, message };
  }

  const fields = header.columns.flatMap((column, index) =>
    column ? [[column, row.cells[index] || null]] : [],
  );
  const { data, error } = recordSchema.safeParse(Object.fromEntries(fields));
  if (data) {
    return data;
  }
  const [{ path, message }] = error.issues as [z.core.$ZodIssue];
  const cellIndex = header.columns.indexOf(path[0] as Column);
  return {
    cellIndex,
    message: row.cells[cellIndex] ? message : 'Expected a value',
  };
}

function formatError(row: CsvRow, header: Header, error: CellError): string {
  const column = header.columns[error.cellIndex] ?? error.cellIndex + 1;
  const value = row.cells[error.cellIndex]?.slice(0, MAX_QUOTED_VALUE_LENGTH);
  return `Line ${row.lineNumber}, column ${column}, value ${JSON.stringify(value ?? '')}: ${error.message}`;
}

function parseRecords(rows: CsvRow[], header: Header): MailboxRecord[] {
  const records: MailboxRecord[] = [];
  const errors: string[] = [];
  const lineNumberBySafeId = new Map<string, number>();

  for (const row of rows) {
    const result = parseRecord(row, header);
    if ('cellIndex' in result) {
      errors.push(formatError(row, header, result));
      continue;
    }
    const key = result.safeId.toLowerCase();
    if (lineNumberBySafeId.has(key)) {
      const cellIndex = header.columns.indexOf('safeId');
      const message = `Already on line ${lineNumberBySafeId.get(key)}`;
      errors.push(formatError(row, header, { cellIndex, message }));
      continue;
    }
    lineNumberBySafeId.set(key, row.lineNumber);
    records.push(result);
  }

  if (errors.length > 0) {
    const summary = `Nothing was imported. Invalid rows: ${errors.length}`;
    throw new OperatorError(
      [...errors.slice(0, MAX_REPORTED_ERRORS), summary].join('\n'),
    );
  }
  return records;
}

/** Reads a CSV file as spreadsheets save it, or throws `OperatorError`. */
export function parseDirectoryFile(
  bytes: Uint8Array,
  encoding: string = 'utf-8',
): DirectoryFile {
  const text = decodeText(bytes, encoding);
  const header = findHeader(text);
  validateHeader(header);
  const rows = parseCsv(text, header.delimiter).filter(
    row => row.lineNumber > header.lineNumber,
  );
  return {
    records: parseRecords(rows, header),
    ignoredColumns: header.cells.filter(title => title && !findColumn(title)),
  };
}
