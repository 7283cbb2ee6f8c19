import type { Paper } from '../sampleCase';
import { FILING_YEAR, formatWorkday } from '../sampleDates';

export const JUDGMENT: Paper = {
  fileName: `Endurteil_12_O_4711_${FILING_YEAR}.pdf`,
  title: 'IM NAMEN DES VOLKES',
  isSigned: true,
  sections: [
    {
      paragraphs: [
        `wegen Vorschusses zur Mängelbeseitigung erlässt die 12. Zivilkammer durch die Richterin am Landgericht Dr. Probst als Einzelrichterin aufgrund der mündlichen Verhandlung vom ${formatWorkday(-16)} folgendes`,
      ],
    },
    {
      heading: 'Endurteil',
      paragraphs: [
        '1. Die Beklagte wird verurteilt, an die Klägerin 84.300,00 € nebst Zinsen in Höhe von fünf Prozentpunkten über dem Basiszinssatz seit Rechtshängigkeit zu zahlen. Im Übrigen wird die Klage abgewiesen.',
        '2. Von den Kosten des Rechtsstreits tragen die Klägerin ein Viertel und die Beklagte drei Viertel.',
        '3. Das Urteil ist gegen Sicherheitsleistung in Höhe von 110 % des jeweils zu vollstreckenden Betrags vorläufig vollstreckbar.',
      ],
    },
    {
      heading: 'Tatbestand',
      paragraphs: [
        'Die Klägerin verlangt einen Vorschuss für die Beseitigung von Rissen im Mauerwerk einer Lagerhalle. Sie beauftragte die Beklagte mit der schlüsselfertigen Errichtung der Halle zu einem Pauschalpreis von 1.480.000,00 €. Die Gründung war nach dem Vertrag auf der Grundlage eines von der Beklagten einzuholenden Baugrundgutachtens auszuführen.',
        'Sieben Monate nach der Abnahme zeigten sich an der Nordwand diagonal verlaufende Risse von bis zu acht Millimetern Breite. Die Klägerin setzte der Beklagten erfolglos eine Frist zur Nacherfüllung. Sie behauptet, die Streifenfundamente seien nicht frostfrei gegründet; die Sanierung der Wand und des Hallenbodens koste 112.400,00 €.',
        'Die Beklagte beantragt, die Klage abzuweisen. Sie behauptet, die Risse beruhten auf einer Überlastung durch Schwerlastregale, die die Klägerin nachträglich an der Wand verankert habe.',
        'Das Gericht hat Beweis erhoben durch ein schriftliches Gutachten des Sachverständigen Dipl.-Ing. Lot, das dieser im Termin erläutert hat. Zur Ergänzung wird auf die gewechselten Schriftsätze nebst Anlagen und auf das Protokoll Bezug genommen.',
      ],
    },
    {
      heading: 'Entscheidungsgründe',
      paragraphs: [
        'Die zulässige Klage ist überwiegend begründet. Die Klägerin kann nach §§ 634 Nr. 2, 637 Abs. 3 BGB einen Vorschuss von 84.300,00 € verlangen.',
        'I. Das Werk ist mangelhaft. Nach den überzeugenden Ausführungen des Sachverständigen liegt die Sohle der Fundamente an der Nordseite nur 45 Zentimeter unter der Geländeoberkante. Er hat dies an drei Schürfgruben festgestellt. Der Verlauf der Risse entspricht dem typischen Bild einer Frosthebung und lässt sich mit den Lasten der Regale nicht erklären.',
        'II. Die zur Nacherfüllung gesetzte Frist von sechs Wochen war angemessen und ist fruchtlos verstrichen. Auf eine Unverhältnismäßigkeit der Kosten kann sich die Beklagte nicht berufen, weil der Mangel die Standsicherheit berührt.',
        'III. Die Höhe des Vorschusses schätzt das Gericht nach § 287 ZPO auf der Grundlage des Gutachtens. Dass auch der Hallenboden erneuert werden muss, hat die Klägerin dagegen nicht bewiesen. Insoweit war die Klage abzuweisen.',
        'IV. Die Entscheidung über die Kosten folgt aus § 92 Abs. 1 ZPO, diejenige über die vorläufige Vollstreckbarkeit aus § 709 ZPO.',
      ],
    },
  ],
};
