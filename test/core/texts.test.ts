import { flattenObject, mapValues } from 'es-toolkit';

import { createI18n } from '../../src/i18n/createI18n';
import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';

/** `count` is left out: a singular form may spell the number as a word. */
function listPlaceholders(texts: object) {
  return mapValues(
    flattenObject(texts),
    (text: string) => new Set(text.match(/{{(?!count)\w+/g)),
  );
}

test('every German text has the placeholders of its English text', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  [['de-AT'], 'Zurück'],
  [['tr-TR', 'de-DE'], 'Zurück'],
  [['fr-FR'], 'Back'],
])('the system languages %j give "%s"', (languageTags, expected) => {
  expect(createI18n(languageTags).t('common.back')).toBe(expected);
});

test('a user text with placeholder or nesting syntax stays text', () => {
  const i18n = createI18n(['en']);
  i18n.addResource('en', 'translation', 'probe', '{{subject}} from {{sender}}');
  const subject = '<b>{{sender}} $t(common.back) $& 50%';

  expect(i18n.t('probe', '', { subject, sender: 'Court' })).toBe(
    `${subject} from Court`,
  );
});
