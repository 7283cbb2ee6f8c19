import {
  addMissingExtension,
  detectMimeType,
} from '../../../src/core/attachments/fileTypes';

const PDF = 'application/pdf';
const UNKNOWN = 'application/octet-stream';
const DOCX =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

function detectType(content: string, fileName: string, mimeType = UNKNOWN) {
  return detectMimeType({ fileName, mimeType }, Buffer.from(content, 'latin1'));
}

describe('detectMimeType', () => {
  test('the content wins over extension and label', () => {
    expect(detectType('%PDF-1.7', 'Foto.jpg', 'image/jpeg')).toBe(PDF);
  });

  test('the extension wins over the label, in any letter case', () => {
    expect(detectType('?', 'URTEIL.PDF', 'image/png')).toBe(PDF);
  });

  test('the label counts last, without its parameters', () => {
    expect(detectType('?', 'Notiz', 'Text/Plain; charset=utf-8')).toBe(
      'text/plain',
    );
  });

  test.each(['', '*/*', 'pdf', 'text/plain\r\nX-Header: 1'])(
    'the malformed label %j is ignored',
    label => {
      expect(detectType('?', 'Notiz', label)).toBe(UNKNOWN);
    },
  );

  test.each([
    ['Vertrag.docx', DOCX],
    ['Akte', 'application/zip'],
    ['Akte.pdf', 'application/zip'],
  ])('a ZIP container named %s is %s', (fileName, expected) => {
    expect(detectType('PK\x03\x04', fileName)).toBe(expected);
  });

  test('a text that starts like a bitmap stays a text', () => {
    expect(detectType('BMW ./. Audi', 'Notiz.txt')).toBe('text/plain');
  });
});

describe('addMissingExtension', () => {
  test.each([
    ['Urteil', PDF, 'Urteil.pdf'],
    ['Urteil vom 5.1.2027', PDF, 'Urteil vom 5.1.2027.pdf'],
    ['URTEIL.PDF', PDF, 'URTEIL.PDF'],
    ['Foto.jpeg', 'image/jpeg', 'Foto.jpeg'],
    ['Tabelle.xlsm', 'application/zip', 'Tabelle.xlsm'],
    ['Daten', UNKNOWN, 'Daten'],
  ])('turns %s of type %s into %s', (fileName, mimeType, expected) => {
    expect(addMissingExtension({ fileName, mimeType })).toBe(expected);
  });
});
