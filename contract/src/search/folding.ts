const UMLAUT = /([aou])\u0308/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** The "e" of a spelled-out umlaut. In Bauer, Neuer and Quedlinburg it is none. */
const UMLAUT_SUFFIX = /(?<=[ao]|(?<![aeq])u)e+/g;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const TRANSLITERATIONS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'oe',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
};
const TRANSLITERATED_LETTERS = new RegExp(
  `[${Object.keys(TRANSLITERATIONS).join('')}]`,
  'g',
);

/** Lower case without accents, umlauts spelled out: "Müßig" is "muessig". */
export function transliterateText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UMLAUT, '$1e')
    .replace(COMBINING_MARKS, '')
    .replace(TRANSLITERATED_LETTERS, letter => TRANSLITERATIONS[letter] ?? '');
}

/** Reduces transliterated text to one spelling: "ue" to "u", "sz" to "ss". */
export function collapseDigraphs(spelling: string): string {
  return spelling.replace(UMLAUT_SUFFIX, '').replaceAll('sz', 'ss');
}

/** Gives Müller, MUELLER and Muller the same text. Keeps punctuation. */
export function foldText(text: string): string {
  return collapseDigraphs(transliterateText(text));
}
