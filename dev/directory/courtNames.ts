import { parseList } from './parseList';
import { TOWN_NAMES } from './towns';

const REGIONAL_COURT_SEATS = parseList(`
  Frankfurt am Main, Frankfurt (Oder), Freiburg im Breisgau, Halle (Saale),
  Kempten (Allgäu), Bad Kreuznach, Landau in der Pfalz, Hamburg, Düsseldorf,
  Köln, Stuttgart, Hannover, Leipzig, Essen, Bonn, Bremen, Dresden, Dortmund,
  Münster, Mannheim, Karlsruhe, Wiesbaden, Augsburg, Bielefeld, Mainz, Kiel,
  Aachen, Bochum, Saarbrücken, Potsdam, Heidelberg, Regensburg, Duisburg,
  Wuppertal, Koblenz, Kassel, Würzburg, Braunschweig, Osnabrück, Oldenburg,
  Darmstadt, Erfurt, Magdeburg, Chemnitz, Rostock, Lübeck, Ulm, Mönchengladbach,
  Krefeld, Heilbronn, Göttingen, Trier, Gießen, Hagen, Bamberg, Schwerin,
  Tübingen, Cottbus, Lüneburg, Konstanz, Passau, Görlitz, Dessau-Roßlau,
  Itzehoe, Hof
`);

const HIGHER_REGIONAL_COURT_SEATS = parseList(`
  Frankfurt am Main, Bamberg, Braunschweig, Celle, Dresden, Düsseldorf, Hamm,
  Karlsruhe, Koblenz, Köln, München, Nürnberg, Oldenburg, Rostock, Stuttgart
`);

/** Institutions that are named by their type and their town. */
export const SEATS_BY_TYPE: Record<string, readonly string[]> = {
  Amtsgericht: TOWN_NAMES.filter(town => town !== 'Berlin' && town !== 'Fürth'),
  Landgericht: REGIONAL_COURT_SEATS,
  Oberlandesgericht: HIGHER_REGIONAL_COURT_SEATS,
  Arbeitsgericht: parseList(`
    Frankfurt am Main, Frankfurt (Oder), Berlin, München, Hamburg, Düsseldorf,
    Köln, Stuttgart, Hannover, Leipzig, Nürnberg, Essen, Bonn, Dresden, Dortmund,
    Münster, Mannheim, Karlsruhe, Augsburg, Mainz, Kiel, Würzburg, Erfurt, Gießen,
    Lübeck
  `),
  Landesarbeitsgericht: parseList(`
    Bremen, Düsseldorf, Hamburg, Hamm, Köln, München, Nürnberg
  `),
  Verwaltungsgericht: parseList(`
    Frankfurt am Main, Frankfurt (Oder), Neustadt an der Weinstraße, Berlin,
    München, Hamburg, Düsseldorf, Köln, Stuttgart, Hannover, Leipzig, Dresden,
    Münster, Karlsruhe, Gießen, Würzburg, Göttingen, Weimar
  `),
  Sozialgericht: parseList(`
    Frankfurt am Main, Frankfurt (Oder), Berlin, München, Hamburg, Düsseldorf,
    Köln, Stuttgart, Hannover, Leipzig, Nürnberg, Dortmund, Münster, Lübeck
  `),
  Finanzgericht: parseList(`
    Bremen, Düsseldorf, Hamburg, Köln, München, Münster, Nürnberg
  `),
  Staatsanwaltschaft: REGIONAL_COURT_SEATS,
  Generalstaatsanwaltschaft: HIGHER_REGIONAL_COURT_SEATS,
};

/** All others, as "name: town". */
export const OTHER_INSTITUTIONS = parseList(`
  Bundesgerichtshof: Karlsruhe, Bundesverfassungsgericht: Karlsruhe,
  Bundesarbeitsgericht: Erfurt, Bundesverwaltungsgericht: Leipzig,
  Bundessozialgericht: Kassel, Bundesfinanzhof: München,
  Bundespatentgericht: München,
  Der Generalbundesanwalt beim Bundesgerichtshof: Karlsruhe,
  Kammergericht: Berlin, Bayerisches Oberstes Landesgericht: München,
  Hanseatisches Oberlandesgericht Hamburg: Hamburg,
  Hanseatisches Oberlandesgericht in Bremen: Bremen,
  Brandenburgisches Oberlandesgericht: Brandenburg an der Havel,
  Thüringer Oberlandesgericht: Jena,
  Saarländisches Oberlandesgericht: Saarbrücken,
  Schleswig-Holsteinisches Oberlandesgericht: Schleswig,
  Pfälzisches Oberlandesgericht Zweibrücken: Zweibrücken,
  Oberlandesgericht Naumburg: Naumburg (Saale), Landgericht München I: München,
  Landgericht München II: München, Landgericht Berlin I: Berlin,
  Landgericht Berlin II: Berlin, Landgericht Nürnberg-Fürth: Nürnberg,
  Staatsanwaltschaft beim Landgericht München I: München,
  Staatsanwaltschaft beim Landgericht München II: München,
  Staatsanwaltschaft Berlin: Berlin,
  Staatsanwaltschaft Nürnberg-Fürth: Nürnberg,
  Amtsgericht Fürth (Bayern): Fürth, Amtsgericht Charlottenburg: Berlin,
  Amtsgericht Köpenick: Berlin, Amtsgericht Mitte: Berlin,
  Amtsgericht Neukölln: Berlin, Amtsgericht Schöneberg: Berlin,
  Amtsgericht Spandau: Berlin, Amtsgericht Tiergarten: Berlin,
  Amtsgericht Wedding: Berlin, Amtsgericht Hamburg-Altona: Hamburg,
  Amtsgericht Hamburg-Harburg: Hamburg, Amtsgericht Hamburg-St. Georg: Hamburg,
  Amtsgericht Stuttgart-Bad Cannstatt: Stuttgart,
  Amtsgericht Frankfurt am Main Außenstelle Höchst: Frankfurt am Main,
  Amtsgericht Coburg Zentrales Mahngericht: Coburg,
  Amtsgericht Hagen Zentrale Mahnabteilung: Hagen,
  Registergericht Amtsgericht München: München,
  Registergericht Amtsgericht Nürnberg: Nürnberg, Grundbuchamt (AG Köln): Köln,
  Grundbuchamt (AG Bonn): Bonn, Arbeitsgericht Augsburg Kammer Neu-Ulm: Neu-Ulm,
  Arbeitsgericht Mannheim Kammern Heidelberg: Heidelberg,
  Oberlandesgericht Karlsruhe Außenstelle Freiburg: Freiburg im Breisgau,
  Hessisches Landesarbeitsgericht: Frankfurt am Main,
  Sächsisches Landesarbeitsgericht: Chemnitz,
  Landesarbeitsgericht Baden-Württemberg: Stuttgart,
  Landesarbeitsgericht Berlin-Brandenburg: Berlin,
  Landesarbeitsgericht Niedersachsen: Hannover,
  Bayerischer Verwaltungsgerichtshof: München,
  Hessischer Verwaltungsgerichtshof: Kassel,
  Verwaltungsgerichtshof Baden-Württemberg: Mannheim,
  Oberverwaltungsgericht Nordrhein-Westfalen: Münster,
  Oberverwaltungsgericht Berlin-Brandenburg: Berlin,
  Niedersächsisches Oberverwaltungsgericht: Lüneburg,
  Sächsisches Oberverwaltungsgericht: Bautzen,
  Bayerisches Landessozialgericht: München,
  Landessozialgericht Nordrhein-Westfalen: Essen,
  Landessozialgericht Niedersachsen-Bremen: Celle,
  Hessisches Finanzgericht: Kassel, Niedersächsisches Finanzgericht: Hannover,
  Finanzgericht Berlin-Brandenburg: Cottbus
`);
