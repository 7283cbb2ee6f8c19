import fc from 'fast-check';

import { pairSignatures } from '../../../src/core/attachments/signatures';
import { checkCourtFiles } from '../../../src/core/outbox/courtFileCheck';
import {
  findInvalidNames,
  repairCourtFileNames,
} from '../../../src/core/outbox/courtFileNames';
import type { DraftAttachment } from '../../../src/models/attachments';
import { createAttachment, createAttachments } from './draftAttachments';

function repairNames(...fileNames: string[]) {
  return repairCourtFileNames(createAttachments(fileNames)).map(
    file => file.fileName,
  );
}

describe('the check of names', () => {
  test('S8: a name with brackets and over 84 characters is caught, with a repaired name on offer', () => {
    const fileName = `Urteil (Abschrift) ${'x'.repeat(80)}.pdf`;

    expect(findInvalidNames(createAttachments([fileName]))).toEqual({
      fileCount: 1,
      issue: 'characters',
      repairedName: `Urteil_Abschrift_${'x'.repeat(63)}.pdf`,
    });
  });

  test.each([
    '01_Größenplan-Ä.pdf',
    'Klage.pdf.p7s',
    `${'x'.repeat(80)}.pdf`,
    `${'x'.repeat(80)}.pdf.pkcs7`,
  ])('accepts %s', fileName => {
    expect(findInvalidNames(createAttachments([fileName]))).toBeNull();
  });

  test.each([
    [['Anlage K1.pdf'], 'characters'],
    [['Urteil_05.01.2027.pdf'], 'characters'],
    [['Exposé.pdf'], 'characters'],
    [[`${'x'.repeat(81)}.pdf`], 'length'],
    [[`${'x'.repeat(81)}.pdf.pkcs7`], 'length'],
    [['Anlage.pdf', 'ANLAGE.PDF'], 'duplicate'],
  ])('reports %j for its %s', (fileNames, issue) => {
    expect(findInvalidNames(createAttachments(fileNames))?.issue).toBe(issue);
  });
});

describe('the repair of names', () => {
  test.each([
    ['Urteil LG (Abschrift).pdf', 'Urteil_LG_Abschrift.pdf'],
    ['Schriftsatz v. 12.03.2026.pdf', 'Schriftsatz_v_12_03_2026.pdf'],
    ['Anlage #3 – 50% & mehr.pdf', 'Anlage_3_50_mehr.pdf'],
    ['Exposé Łukasz Şahin für Müßig.pdf', 'Expose_Lukasz_Sahin_für_Müßig.pdf'],
    ['Größe.pdf'.normalize('NFD'), 'Größe.pdf'],
    ['判决.pdf', 'Anlage.pdf'],
  ])('turns %s into %s', (fileName, expectedName) => {
    expect(repairNames(fileName)).toEqual([expectedName]);
  });

  test('does not take the year of a date for an extension', () => {
    const file = createAttachment('Urteil vom 5.1.2027', {
      mimeType: 'application/pdf',
    });

    expect(repairCourtFileNames([file])).toEqual([
      { ...file, fileName: 'Urteil_vom_5_1_2027.pdf' },
    ]);
  });

  test('leaves a valid name to the file that has it', () => {
    expect(repairNames('a b.pdf', 'a_b.pdf')).toEqual(['a_b_2.pdf', 'a_b.pdf']);
  });

  test('numbers a signature like its document', () => {
    expect(repairNames('a_b.pdf', 'a b.pdf.p7s', 'a b.pdf')).toEqual([
      'a_b.pdf',
      'a_b_2.pdf.p7s',
      'a_b_2.pdf',
    ]);
  });

  describe('for any files', () => {
    const stem = fc.oneof(
      fc.string({
        unit: 'grapheme',
        minLength: 1,
        maxLength: 120,
        size: 'max',
      }),
      fc.constantFrom('a b', 'a_b', 'A_B', 'a_b_2', 'x'.repeat(83)),
    );
    const signedDocument = fc
      .tuple(stem, fc.subarray(['.p7s', '.pkcs7'], { maxLength: 1 }))
      .map(([name, signatureExtensions]) =>
        ['', ...signatureExtensions].map(suffix => `${name}.pdf${suffix}`),
      );
    const attachments = fc
      .array(signedDocument)
      .map(groups => createAttachments(groups.flat()));

    function getPairedIds(files: DraftAttachment[]) {
      return pairSignatures(files).map(({ file, signatures }) =>
        [file, ...signatures].map(({ id }) => id),
      );
    }

    test('leaves no invalid name', () => {
      fc.assert(
        fc.property(attachments, files => {
          expect(findInvalidNames(repairCourtFileNames(files))).toBeNull();
        }),
        { seed: 84, numRuns: 500 },
      );
    });

    test('keeps each signature paired with its document', () => {
      fc.assert(
        fc.property(attachments, files => {
          const repaired = repairCourtFileNames(files);
          expect(getPairedIds(repaired)).toEqual(getPairedIds(files));
        }),
        { seed: 90, numRuns: 500 },
      );
    });
  });
});

describe('the check of contents', () => {
  test('accepts a PDF with its signature and a TIFF beside it', () => {
    const files = createAttachments(['A.pdf', 'A.pdf.p7s', 'Plan.tiff']);

    expect(checkCourtFiles(files)).toBeNull();
  });

  test.each(['Plan.tiff', 'Klage.docx', 'Foto.jpg'])(
    'warns of the format of %s on its own',
    fileName => {
      const files = createAttachments([fileName]);

      expect(checkCourtFiles(files)?.wrongFormatFiles).toEqual(files);
    },
  );

  test('warns of an empty file', () => {
    const files = [createAttachment('Klage.pdf', { sizeBytes: 0 })];

    expect(checkCourtFiles(files)?.emptyFiles).toEqual(files);
  });
});
