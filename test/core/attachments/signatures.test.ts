import { pairSignatures } from '../../../src/core/attachments/signatures';

/** Each group as the index of its document, followed by those of its signatures. */
function getGroups(...fileNames: string[]) {
  const files = fileNames.map((fileName, id) => ({ fileName, id }));
  return pairSignatures(files).map(({ index, signatures }) => [
    index,
    ...signatures.map(({ id }) => id),
  ]);
}

test('a signature joins its document, before or after it in the list', () => {
  expect(getGroups('A.pdf.p7s', 'A.pdf', 'B.pdf', 'B.pdf.pkcs7')).toEqual([
    [1, 0],
    [2, 3],
  ]);
});

test('letter case and Unicode normalization do not matter', () => {
  expect(getGroups('Verfügung.pdf', 'VERFU\u0308GUNG.PDF.P7S')).toEqual([
    [0, 1],
  ]);
});

test('a signature without its document stays visible', () => {
  expect(getGroups('A.pdf', 'B.pdf.p7s')).toEqual([[0], [1]]);
});

test('a document can have several signatures', () => {
  expect(getGroups('A.pdf', 'A.pdf.p7s', 'A.pdf.pkcs7')).toEqual([[0, 1, 2]]);
});

test('documents of the same name take their signatures in order', () => {
  expect(getGroups('A.pdf', 'A.pdf', 'A.pdf.p7s', 'A.pdf.p7s')).toEqual([
    [0, 2],
    [1, 3],
  ]);
});
