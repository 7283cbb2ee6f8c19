import fc from 'fast-check';

import {
  FileNameSet,
  getSafeFileName,
} from '../../../src/core/attachments/fileNames';

describe('getSafeFileName', () => {
  test.each(['Anlage #3 – 50% & mehr.pdf', '判决.pdf', 'Urteil', '📎 K 1.PDF'])(
    'F3: keeps %s',
    fileName => {
      expect(getSafeFileName(fileName)).toBe(fileName);
    },
  );

  test.each([
    ['12 O 4711/26.pdf', '12 O 4711_26.pdf'],
    ['C:\\Akten\\Urteil.pdf', 'C:_Akten_Urteil.pdf'],
    ['../../Urteil.pdf', '__._Urteil.pdf'],
    ['..', '_'],
    ['.pdf', '_.pdf'],
    ['  ', '_'],
    ['Urteil\0\n.pdf', 'Urteil__.pdf'],
    ['Rechnung\u202Efdp.apk', 'Rechnung_fdp.apk'],
    ['\uD83D.pdf', '_.pdf'],
  ])('F4: turns %j into %j', (fileName, expected) => {
    expect(getSafeFileName(fileName)).toBe(expected);
  });

  test.each([
    ['a', '.pdf', 251],
    ['ä', '.pdf', 125],
    ['判', '.pdf', 83],
    ['📎', '.pdf', 62],
    ['a', '.pdf.p7s', 247],
  ])(
    'F4: cuts 300 times %s to 255 bytes and keeps %s',
    (character, extension, expectedCount) => {
      expect(getSafeFileName(character.repeat(300) + extension)).toBe(
        character.repeat(expectedCount) + extension,
      );
    },
  );

  test('F4: any text becomes one visible path segment of at most 255 bytes', () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom('.', '..', '/', '\\', '\0', ' ', '.pdf', '\uD800'),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), text => {
        const fileName = getSafeFileName(text);

        expect(fileName).not.toMatch(/^$|^\.|\.\.|[/\\\p{Cc}\p{Cs}]/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
      { seed: 4711, numRuns: 2_000 },
    );
  });
});

describe('getUniqueName', () => {
  test.each([
    ['Anlage.pdf', [], 'Anlage.pdf'],
    ['ANLAGE.pdf', ['anlage.pdf'], 'ANLAGE_2.pdf'],
    ['Anlage.pdf', ['anlage.pdf', 'anlage_2.pdf'], 'Anlage_3.pdf'],
    ['Anlage.pdf.p7s', ['anlage.pdf.p7s'], 'Anlage_2.pdf.p7s'],
  ])('turns %s beside %j into %s', (fileName, takenNames, expected) => {
    expect(new FileNameSet(takenNames).getUniqueName(fileName)).toBe(expected);
  });

  test('numbers 1,000 equal names with a few lookups each', () => {
    const takenNames = new FileNameSet();
    const lookUpName = jest.spyOn(takenNames, 'has');

    for (let count = 1; count < 1_000; count++) {
      takenNames.add(takenNames.getUniqueName('image.jpg'));
    }

    expect(takenNames.getUniqueName('image.jpg')).toBe('image_1000.jpg');
    expect(lookUpName.mock.calls.length).toBeLessThan(3_000);
  });

  test('stays within 255 bytes', () => {
    const fileName = `${'a'.repeat(251)}.pdf`;

    expect(new FileNameSet([fileName]).getUniqueName(fileName)).toBe(
      `${'a'.repeat(249)}_2.pdf`,
    );
  });
});
