import { splitBody } from '../../../src/core/mail/bodyBlocks';

test('keeps a short body in one block', () => {
  expect(splitBody('Sehr geehrte Frau Berger,\n\nanbei.\n')).toEqual([
    'Sehr geehrte Frau Berger,\n\nanbei.',
  ]);
});

test('splits a long body between lines and loses none', () => {
  const body = 'Die Klage wird abgewiesen.\n\n'.repeat(400).trim();
  const blocks = splitBody(body);

  expect(blocks).toHaveLength(3);
  expect(blocks.join('\n')).toBe(body);
});

test('splits a body without spaces between code points', () => {
  expect(splitBody('𝔸'.repeat(4_001))).toEqual(['𝔸'.repeat(4_000), '𝔸']);
});
