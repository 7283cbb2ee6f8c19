import Negotiator from 'negotiator';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** English unless `acceptLanguage` prefers German. */
export function negotiateLanguage(
  acceptLanguage: string | undefined,
): Language {
  const negotiator = new Negotiator({
    headers: { 'accept-language': acceptLanguage },
  });
  return negotiator.language([...LANGUAGES]) === 'de' ? 'de' : 'en';
}
