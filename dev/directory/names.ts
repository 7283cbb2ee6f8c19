import { parseList } from './parseList';
import type { Random } from './random';

const COMMON_SURNAME_SHARE = 0.3;
const NAME_RANK_OFFSET = 8;

const FEMALE_NAMES = parseList(`
  Anna, Julia, Katharina, Claudia, Sabine, Susanne, Christine, Stefanie, Andrea,
  Petra, Maria, Laura, Sarah, Nicole, Kathrin, Katrin, Birgit, Anja, Martina,
  Eva, Johanna, Lena, Lisa, Nina, Barbara, Ulrike, Heike, Silke, Kerstin,
  Monika, Christiane, Alexandra, Franziska, Sophie, Charlotte, Hannah, Miriam,
  Judith, Verena, Carolin, Caroline, Stephanie, Bettina, Cornelia, Dagmar,
  Annette, Astrid, Beate, Britta, Daniela, Dorothee, Elisabeth, Friederike,
  Gabriele, Henrike, Ines, Isabel, Jutta, Karin, Lea, Maike, Meike, Marlene,
  Melanie, Nadine, Nora, Paula, Rebecca, Regina, Sandra, Simone, Sonja, Svenja,
  Tanja, Theresa, Ute, Vanessa, Wiebke, Yvonne, Dörte, Bärbel, Ayşe, Özlem, Gül,
  Elif, Zeynep, Małgorzata, Agnieszka, Zoë, Renée, Hélène, Inés, Agnes
`);

const MALE_NAMES = parseList(`
  Michael, Thomas, Andreas, Christian, Stefan, Martin, Peter, Matthias, Markus,
  Alexander, Jan, Daniel, Frank, Jürgen, Wolfgang, Klaus, Tobias, Sebastian,
  Florian, Philipp, Christoph, Stephan, Oliver, Jörg, Dirk, Ralf, Uwe, Bernd,
  Jens, Sven, Felix, Maximilian, Johannes, Lukas, Benjamin, Moritz, Hans,
  Carsten, Karsten, Torsten, Thorsten, Holger, Volker, Rainer, Reiner, Ulrich,
  Joachim, Axel, Björn, Sören, Rüdiger, Günter, Götz, Georg, Gregor, Hendrik,
  Henning, Ingo, Jochen, Julian, Kai, Konstantin, Lars, Lutz, Malte, Marc,
  Mathias, Niklas, Nils, Norbert, Olaf, Patrick, Paul, Robert, Roland, Steffen,
  Tim, Till, Udo, Valentin, Hans-Jürgen, Karl-Heinz, Kai-Uwe, Jan-Philipp, Éric,
  André, René, Mehmet, İbrahim, Çağlar, Barış, Emre, Łukasz, Paweł, Krzysztof,
  José, Miloš
`);

const COMMON_SURNAMES = parseList(`
  Müller, Schmidt, Schneider, Fischer, Weber, Meyer, Wagner, Becker, Schulz,
  Hoffmann, Koch, Schäfer, Bauer, Richter, Wolf, Klein, Neumann, Schröder,
  Braun, Schwarz, Krüger, Zimmermann, Hartmann, Lange, Hofmann, Werner, Schmitt,
  Krause, Meier, Schmitz, Lehmann, Schmid, Maier, Köhler, Herrmann, Schulze,
  König, Mayer, Walter, Huber, Kaiser, Peters, Fuchs, Möller, Lang, Scholz,
  Weiß, Jung, Hahn, Vogel, Keller, Schubert, Günther, Friedrich, Berger, Frank,
  Winkler, Roth, Lorenz, Beck, Baumann, Albrecht, Franke, Ludwig, Schuster,
  Böhm, Simon, Winter, Kraus, Schumacher, Krämer, Martin, Vogt, Jäger, Stein,
  Otto, Groß, Sommer, Seidel, Brandt, Heinrich, Haas, Schreiber, Graf, Dietrich,
  Schulte, Ziegler, Kühn, Kuhn, Pohl, Engel, Horn, Busch, Bergmann, Voigt,
  Sauer, Arnold, Wolff, Pfeiffer, Mayr, Mueller, Yılmaz, Kaya, Demir, Şahin,
  Çelik, Öztürk, Yıldırım, Aydın, Doğan, Kılıç, Nowak, Kowalski, Wiśniewski,
  Wójcik, Szymański, Dąbrowski, Kozłowski, Jabłoński, Petrović, Jovanović,
  Đorđević, Dvořák, Nguyen, García, Rossi, D'Angelo, O'Connor, Lefèvre,
  Sørensen, Papadopoulos, Haddad, Lindner, Thiel, Ritter, Böttcher, Hübner,
  Kaufmann, Fröhlich, Seifert, Reuter, Hansen, Petersen, Jansen, Janßen, Stahl,
  Ebert, Marx, Kuntz, Kunz, Philipp, Büttner, Strauß, Heß, Voß
`);

/** Parts that combine to the long tail of rare surnames. */
const COMPOUND_HEADS = parseList(`
  Acker, Adel, Alten, Amsel, Appel, Arn, Asch, Auer, Bären, Berken, Birken,
  Blanken, Blum, Boden, Borg, Breiten, Brink, Brock, Bruch, Brügge, Buchen,
  Busch, Dahl, Danne, Diek, Dorn, Drachen, Düster, Eber, Eck, Ehren, Eichen,
  Eisen, Ellen, Erlen, Eschen, Falken, Feld, Fichten, Finken, Flachs, Freuden,
  Frohn, Gärt, Geiß, Gers, Glocken, Gold, Graben, Greifen, Grün, Haber, Hage,
  Hammer, Hasel, Hecken, Heide, Hell, Hirsch, Hohen, Holz, Hopfen, Hütten,
  Imken, Isen, Kalten, Kamp, Kessel, Kirch, Kirsch, Klee, Knob, Korn, Kranich,
  Kreuz, Kronen, Kupfer, Langen, Lauter, Lerchen, Lichten, Lilien, Linden,
  Löwen, Lütke, Mangel, Mark, Mitter, Moos, Morgen, Mühl, Nessel, Neuen, Nieder,
  Nord, Nuß, Ober, Oster, Pappel, Pfaffen, Platt, Quell, Raben, Rauten, Reichen,
  Reiß, Ried, Ringel, Rosen, Rothen, Rüben, Salz, Sand, Schaum, Schlehen, Schön,
  Schwan, Seiden, Silber, Sonnen, Spiegel, Stauden, Stern, Stolzen, Strom, Süß,
  Tannen, Tauben, Thal, Tiefen, Trauten, Uhlen, Unter, Veil, Vier, Wachen, Wald,
  Wasser, Weiden, Wester, Wiesen, Wilden, Winkel, Witten, Wolken, Zeder, Ziegen,
  Zoll
`);
const COMPOUND_TAILS = parseList(`
  bach, bacher, bauer, baum, beck, berg, berger, born, brandt, brink, brock,
  brunner, burg, busch, dahl, dorf, dörfer, eck, egger, feld, felder, fels,
  gärtner, graf, gruber, hagen, hardt, haus, häuser, heim, heimer, hof, höfer,
  hoff, holt, horst, huber, hüter, kamp, kämper, kötter, lechner, leitner, loh,
  mann, meier, meyer, mayr, moser, müller, rath, reiter, reuther, rieder, rode,
  scheid, schläger, schmidt, stedt, stein, steiner, stetter, thal, wald, weg,
  weiler, werth, wirth, zell
`);
const ONSETS = parseList(`
  B, Bl, Br, D, Dr, F, Fl, Fr, G, Gl, Gr, H, J, K, Kl, Kn, Kr, L, M, N, P, Pf,
  Pr, R, S, Sch, Schl, Schm, Schn, Schr, Schw, Sp, St, Str, T, Tr, V, W, Z
`);
const RHYMES = parseList(`
  ab, ach, ack, ahl, all, amm, and, ang, app, art, asch, atz, äd, äng, aub, aum,
  eb, eck, ehr, eib, eid, eiß, ell, emp, end, enz, erb, ess, ett, eub, ick, ied,
  ieg, ill, imm, ind, ipp, itt, ob, ock, ohl, oll, opp, orn, öhr, öll, öpp, ub,
  uck, uhl, umm, und, übb, ühl, üss
`);
const SUFFIXES = parseList(`
  e, el, er, ert, ke, ing, inger, ler, ner, mann, ig, lein, sen, rich, itz, ow,
  owski, ek, hoff, ling
`);
const SURNAME_PATTERNS = [
  [COMPOUND_HEADS, COMPOUND_TAILS],
  [ONSETS, RHYMES, SUFFIXES],
];

export function generateFirstName(random: Random): string {
  const names = random.pickItem([FEMALE_NAMES, MALE_NAMES]);
  return random.pickZipfItem(names, NAME_RANK_OFFSET);
}

export function generateSurname(random: Random): string {
  if (random.nextBoolean(COMMON_SURNAME_SHARE)) {
    return random.pickZipfItem(COMMON_SURNAMES, NAME_RANK_OFFSET);
  }
  return random
    .pickItem(SURNAME_PATTERNS)
    .map(parts => random.pickItem(parts))
    .join('');
}
