import { readFileSync } from 'node:fs';

import { create as createFont, type Font } from 'fontkit';

/** DejaVu covers every Latin alphabet, and Greek and Cyrillic too. */
export const FONT_PATHS = {
  regular: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  bold: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf'),
  mono: require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
};

const TEXT_FONTS = [FONT_PATHS.regular, FONT_PATHS.bold].map(
  fontPath => createFont(readFileSync(fontPath)) as Font,
);

const INVISIBLE_CHARACTER = /[\p{Cc}\p{Cf}]/u;

function getPrintableCharacter(character: string): string {
  const codePoint = character.codePointAt(0) ?? 0;
  const isPrintable =
    !INVISIBLE_CHARACTER.test(character) &&
    TEXT_FONTS.every(font => font.hasGlyphForCodePoint(codePoint));
  const hex = codePoint.toString(16).toUpperCase().padStart(4, '0');
  return isPrintable ? character : `[U+${hex}]`;
}

/**
 * Puts `text` on one line. A character without a glyph becomes its code point,
 * so that two different file names never print alike.
 */
export function getPrintableText(text: string): string {
  const line = text.normalize('NFC').replace(/\s/g, ' ');
  return Array.from(line, getPrintableCharacter).join('');
}
