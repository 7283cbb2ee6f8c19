/** Applied in order. An upper-case letter stands for one sound. */
const PHONETIC_RULES: readonly (readonly [RegExp, string])[] = [
  [/tsch|sch|sh|cz/g, 'S'],
  [/chs|cks|ks/g, 'x'],
  [/^ch/, 'k'],
  [/ch/g, 'X'],
  [/qu/g, 'kf'],
  [/ph|pf|[vw]/g, 'f'],
  [/t[sz]|c(?=[ei])|z/g, 's'],
  [/[cg]/g, 'k'],
  [/b/g, 'p'],
  [/d/g, 't'],
  [/a?eu|o[iy]/g, 'O'],
  [/[ae][ijy]/g, 'A'],
  [/ae/g, 'e'],
  [/([ou])e/g, '$1'],
  [/ie|[jy]/g, 'i'],
  [/(?!^)h/g, ''],
  [/(.)\1+/g, '$1'],
  [/e(?=[lnr]?$)/, ''],
];

/**
 * Equal for names that sound alike in German, such as Meier and Mayr. Unlike
 * Cologne phonetics it keeps vowels, so Mohr and Maurer get other keys.
 */
export function getPhoneticKey(spelling: string): string {
  return PHONETIC_RULES.reduce(
    (key, [pattern, sound]) => key.replace(pattern, sound),
    spelling,
  );
}
