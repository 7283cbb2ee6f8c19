import type { Paper } from '../sampleCase';

export const APPEAL_NOTICE: Paper = {
  fileName: 'Hinweisbeschluss.pdf',
  title: 'Hinweisbeschluss',
  isSigned: true,
  sections: [
    {
      paragraphs: [
        'Der Senat beabsichtigt, die Berufung der Klägerin nach § 522 Abs. 2 ZPO zurückzuweisen. Es besteht Gelegenheit zur Stellungnahme binnen drei Wochen ab Zustellung dieses Beschlusses.',
      ],
    },
    {
      heading: 'Gründe',
      paragraphs: [
        'I. Die Klägerin verlangt eine zusätzliche Vergütung von 38.900,00 € für den Bau einer Verladerampe. Das Landgericht hat die Klage abgewiesen, weil die Rampe vom vereinbarten Pauschalpreis umfasst sei. Dagegen richtet sich die Berufung.',
        'II. Die Berufung hat nach einstimmiger Überzeugung des Senats offensichtlich keine Aussicht auf Erfolg.',
        '1. Welche Leistungen ein Pauschalpreis abgilt, ist durch Auslegung des gesamten Vertrags zu ermitteln. Die Baubeschreibung sieht eine Andienung für drei Lastzüge vor. Dass die Rampe in der Kalkulation der Klägerin fehlt, war für die Beklagte nicht erkennbar und fällt in das Risiko der Klägerin.',
        '2. Eine Anordnung der Beklagten, die Rampe anders als geplant auszuführen, hat das Landgericht nach Vernehmung beider Bauleiter nicht feststellen können. An diese Feststellung ist der Senat nach § 529 Abs. 1 Nr. 1 ZPO gebunden. Die Berufung zeigt keine konkreten Anhaltspunkte für Zweifel auf, sondern würdigt die Aussagen lediglich anders.',
        'III. Die Sache hat keine grundsätzliche Bedeutung, und eine mündliche Verhandlung ist nicht geboten. Der Senat stellt anheim, die Berufung aus Kostengründen zurückzunehmen.',
      ],
    },
  ],
};
