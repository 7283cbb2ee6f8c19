import fc from 'fast-check';

import { parseDirectoryFile } from '../src/admin/directoryFile';
import { OperatorError } from '../src/operatorError';

const HEADER = 'safeId,name,kind,postcode';
const ROW = 'DE.1,Jörg Weiß,lawyer,01067';
const FILE = `${HEADER}\n${ROW}\n`;
const RECORD = {
  safeId: 'DE.1',
  name: 'Jörg Weiß',
  kind: 'lawyer',
  postcode: '01067',
};

function parseText(text: string) {
  return parseDirectoryFile(Buffer.from(text));
}

test.each([
  ['commas', FILE],
  ['semicolons', FILE.replaceAll(',', ';')],
  ['tabs', FILE.replaceAll(',', '\t')],
  ['a BOM', `\uFEFF${FILE}`],
  ['CRLF', FILE.replaceAll('\n', '\r\n')],
  ['CR', FILE.replaceAll('\n', '\r')],
  ['no final line break', FILE.trim()],
  ['other spellings of the titles', `SAFE-ID,NAME,Kind,Post code\n${ROW}`],
  ['an upper-case kind', FILE.replace('lawyer', 'LAWYER')],
  ['stray spaces', FILE.replaceAll(' ', '\u00A0 ').replaceAll(',', ' , ')],
  [
    'spaces around quoted cells',
    `${HEADER}\n"DE.1", "Jörg Weiß" , "lawyer", "01067" `,
  ],
  ['empty rows', `\n${HEADER}\n\n,,,\n${ROW}\n , ,,\n`],
  ['empty columns', `,${HEADER},,\n,${ROW},,\n`],
  [
    'a title above the header',
    `Verzeichnis; Stand 1. Mai, 8 Uhr\nName\n\n${FILE}`,
  ],
  [
    'reordered columns',
    'postcode,kind,name,safeId\n01067,lawyer,Jörg Weiß,DE.1',
  ],
  ['a postcode without its leading zero', FILE.replace('01067', '1067')],
  ['decomposed umlauts', FILE.normalize('NFD')],
])('a file with %s is read', (_description, text) => {
  expect(parseText(text).records).toEqual([RECORD]);
});

test('a quoted cell keeps its delimiters and quotation marks', () => {
  const { records } = parseText(
    `${HEADER}\nDE.1,"Weiß, ""Roth""; Partner",firm,`,
  );

  expect(records).toEqual([
    {
      safeId: 'DE.1',
      name: 'Weiß, "Roth"; Partner',
      kind: 'firm',
      postcode: null,
    },
  ]);
});

test('unknown columns are reported', () => {
  expect(parseText(`${HEADER},Fax\n${ROW},123`)).toEqual({
    records: [RECORD],
    ignoredColumns: ['Fax'],
  });
});

describe('encodings', () => {
  const windows1252File = Buffer.from(
    FILE.replace(' ', ' \x96 \x8A '),
    'latin1',
  );
  const utf16File = Buffer.from(`\uFEFF${FILE}`, 'utf16le');

  test.each([
    ['windows-1252', windows1252File],
    ['UTF-16', utf16File],
    ['UTF-16 without a BOM', Buffer.from(HEADER, 'utf16le')],
  ])('the error for a file in %s names --encoding', (_encoding, bytes) => {
    expect(() => parseDirectoryFile(bytes)).toThrow('--encoding');
  });

  test('windows-1252 is decoded, including the bytes 0x80 to 0x9F', () => {
    const { records } = parseDirectoryFile(windows1252File, 'windows-1252');

    expect(records).toEqual([{ ...RECORD, name: 'Jörg – Š Weiß' }]);
  });

  test('utf-16le is decoded', () => {
    expect(parseDirectoryFile(utf16File, 'utf-16le').records).toEqual([RECORD]);
  });
});

test.each([
  [
    'DE 2,Name,court,',
    'Line 3, column safeId, value "DE 2": Expected a SAFE-ID',
  ],
  [
    'de.1,Name,court,',
    'Line 3, column safeId, value "de.1": Already on line 2',
  ],
  ['DE.2,,court,', 'Line 3, column name, value "": Expected a value'],
  [
    'DE.2,A\0B,court,',
    'Line 3, column name, value "A\\u0000B": Expected no control',
  ],
  [
    'DE.2,Name,court,123',
    'Line 3, column postcode, value "123": Expected 5 digits',
  ],
  [
    'DE.2,Weiß, Anna,lawyer,01067',
    'Line 3, column 5, value "01067": Expected no cell',
  ],
  ['DE.2,"Name,court,\nDE.3,Name,court,', 'Line 3, column name'],
  [
    '\nDE.2,"Two\nlines",court,\nDE.3,Name,judge,',
    'Line 6, column kind, value "judge"',
  ],
])('the invalid row %j is named by line and column', (row, message) => {
  expect(() => parseText(FILE + row)).toThrow(message);
});

test.each([
  ['', 'No header row found'],
  [
    'Title\nsafeId,name\nDE.1,Name',
    'Line 2: the header lacks the required column kind',
  ],
  [`${HEADER},Name`, 'Line 1: the header has the column name twice'],
])('the invalid header of %j is refused', (text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

test('any input is either read or refused with an OperatorError', () => {
  const unit = fc.constantFrom(HEADER, ROW, ...',;\t"\n\r \0x');

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30 }), text => {
      try {
        return Array.isArray(parseText(text).records);
      } catch (error) {
        return error instanceof OperatorError;
      }
    }),
    { seed: 20_270_108, numRuns: 1_000 },
  );
});
