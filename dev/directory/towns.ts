import { parseList } from './parseList';

const POSTCODE_LENGTH = 5;

/** Roughly by their number of lawyers. Each has a postcode of its centre. */
const TOWNS = parseList(`
  10115 Berlin, 80331 München, 60306 Frankfurt am Main, 20095 Hamburg,
  40210 Düsseldorf, 50667 Köln, 70173 Stuttgart, 30159 Hannover, 04103 Leipzig,
  90402 Nürnberg, 45127 Essen, 53111 Bonn, 28195 Bremen, 01067 Dresden,
  44135 Dortmund, 48143 Münster, 68159 Mannheim, 76131 Karlsruhe,
  79098 Freiburg im Breisgau, 65183 Wiesbaden, 86150 Augsburg, 33602 Bielefeld,
  55116 Mainz, 24103 Kiel, 52062 Aachen, 44787 Bochum, 66111 Saarbrücken,
  14467 Potsdam, 69115 Heidelberg, 93047 Regensburg, 47051 Duisburg,
  42103 Wuppertal, 56068 Koblenz, 34117 Kassel, 97070 Würzburg,
  38100 Braunschweig, 49074 Osnabrück, 26121 Oldenburg, 64283 Darmstadt,
  99084 Erfurt, 39104 Magdeburg, 06108 Halle (Saale), 09111 Chemnitz,
  18055 Rostock, 23552 Lübeck, 89073 Ulm, 59065 Hamm, 41061 Mönchengladbach,
  47798 Krefeld, 74072 Heilbronn, 37073 Göttingen, 54290 Trier, 35390 Gießen,
  58095 Hagen, 33098 Paderborn, 85049 Ingolstadt, 96047 Bamberg, 19053 Schwerin,
  07743 Jena, 72070 Tübingen, 41460 Neuss, 63065 Offenbach am Main, 90762 Fürth,
  91052 Erlangen, 03046 Cottbus, 15230 Frankfurt (Oder), 29221 Celle,
  21335 Lüneburg, 31134 Hildesheim, 24937 Flensburg, 78462 Konstanz,
  94032 Passau, 84028 Landshut, 95444 Bayreuth, 63739 Aschaffenburg,
  97421 Schweinfurt, 87435 Kempten (Allgäu), 83278 Traunstein,
  67655 Kaiserslautern, 57072 Siegen, 36037 Fulda, 35037 Marburg, 63450 Hanau,
  07545 Gera, 08056 Zwickau, 02826 Görlitz, 18439 Stralsund,
  06844 Dessau-Roßlau, 88212 Ravensburg, 76530 Baden-Baden, 95028 Hof,
  96450 Coburg, 32756 Detmold, 47533 Kleve, 59821 Arnsberg, 21680 Stade,
  27283 Verden (Aller), 55543 Bad Kreuznach, 76829 Landau in der Pfalz,
  66482 Zweibrücken, 65549 Limburg an der Lahn, 45879 Gelsenkirchen,
  46045 Oberhausen, 45468 Mülheim an der Ruhr, 51373 Leverkusen, 42651 Solingen,
  45657 Recklinghausen, 51465 Bergisch Gladbach, 67059 Ludwigshafen am Rhein,
  75172 Pforzheim, 72764 Reutlingen, 73728 Esslingen am Neckar,
  71634 Ludwigsburg, 83022 Rosenheim, 38440 Wolfsburg, 27568 Bremerhaven,
  33330 Gütersloh, 32423 Minden, 52349 Düren, 58507 Lüdenscheid, 59494 Soest,
  48653 Coesfeld, 47441 Moers, 25524 Itzehoe, 29525 Uelzen, 99423 Weimar,
  99867 Gotha, 17489 Greifswald, 24837 Schleswig, 06618 Naumburg (Saale),
  02625 Bautzen, 01662 Meißen, 06667 Weißenfels, 66740 Saarlouis,
  66606 St. Wendel, 66386 St. Ingbert, 56329 Sankt Goar,
  78048 Villingen-Schwenningen, 73525 Schwäbisch Gmünd, 74523 Schwäbisch Hall,
  82467 Garmisch-Partenkirchen, 89231 Neu-Ulm, 61348 Bad Homburg vor der Höhe,
  32545 Bad Oeynhausen, 36251 Bad Hersfeld, 23795 Bad Segeberg,
  14770 Brandenburg an der Havel, 15711 Königs Wusterhausen,
  67433 Neustadt an der Weinstraße, 91413 Neustadt an der Aisch,
  31535 Neustadt am Rübenberge, 97616 Bad Neustadt an der Saale,
  79822 Titisee-Neustadt, 33790 Halle (Westfalen), 94405 Landau an der Isar,
  23758 Oldenburg in Holstein, 27356 Rotenburg (Wümme),
  36199 Rotenburg an der Fulda, 72108 Rottenburg am Neckar, 09599 Freiberg,
  66424 Homburg, 82256 Fürstenfeldbruck, 82319 Starnberg, 85354 Freising,
  85221 Dachau, 71032 Böblingen, 73033 Göppingen, 79539 Lörrach,
  77652 Offenburg, 88662 Überlingen, 67547 Worms, 67346 Speyer, 35576 Wetzlar,
  38640 Goslar, 31785 Hameln, 26721 Emden, 27472 Cuxhaven, 25421 Pinneberg,
  24534 Neumünster, 23966 Wismar, 18273 Güstrow, 16816 Neuruppin, 39576 Stendal,
  99817 Eisenach, 98617 Meiningen, 08523 Plauen, 53721 Siegburg, 50321 Brühl,
  53879 Euskirchen, 59423 Unna, 48431 Rheine, 33378 Rheda-Wiedenbrück
`);

const POSTCODES_BY_TOWN = new Map(
  TOWNS.map(town => [
    town.slice(POSTCODE_LENGTH + 1),
    Number(town.slice(0, POSTCODE_LENGTH)),
  ]),
);

export const TOWN_NAMES = [...POSTCODES_BY_TOWN.keys()];

/** A postcode near that of the town's centre; it need not exist. */
export function getPostcode(town: string, districtIndex: number): string {
  const postcode = POSTCODES_BY_TOWN.get(town);
  if (postcode === undefined) {
    throw new Error(`Unknown town: town=${town}`);
  }
  return String(postcode + districtIndex).padStart(POSTCODE_LENGTH, '0');
}
