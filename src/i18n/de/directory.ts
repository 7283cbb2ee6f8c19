import type { directory as english } from '../en/directory';

export const directory: typeof english = {
  title: 'Verzeichnis',
  searchLabel: 'Im Verzeichnis suchen',
  searchPlaceholder: 'Name, Ort, PLZ, SAFE-ID',
  filterLabel: 'Art des Empfängers',
  filters: {
    all: 'Alle',
    court: 'Gerichte',
    lawyer: 'Anwälte',
    firm: 'Kanzleien',
    notary: 'Notariate',
    authority: 'Behörden',
  },
  sections: {
    favourites: 'Favoriten',
    recents: 'Letzte Kontakte',
  },
  start: {
    title: 'An wen schreiben Sie?',
    text: 'Geben Sie Name, Kanzlei, Ort oder PLZ ein, oder fügen Sie eine SAFE-ID ein. Auch Kürzel wie „LG Köln“ werden erkannt.',
  },
  noResults: {
    title: 'Nichts gefunden',
    text: 'Suchen Sie nur nach dem Nachnamen oder dem Ort, oder prüfen Sie die Schreibweise. Eine SAFE-ID muss vollständig sein.',
    offlineText:
      'Prüfen Sie die Schreibweise, oder suchen Sie im gesamten Verzeichnis, sobald Sie online sind.',
    filteredText:
      'Gesucht wurde nur unter „{{filter}}“. Der Eintrag kann anders eingeordnet sein.',
    searchAllKinds: 'Überall suchen',
  },
  offline: {
    title: 'Offline',
    text: 'Durchsucht werden nur Gerichte, Favoriten und letzte Kontakte.',
    withoutCourtsText:
      'Durchsucht werden nur Favoriten und letzte Kontakte. Die Gerichte werden gespeichert, sobald Sie wieder online sind.',
  },
  searchFailed: 'Das gesamte Verzeichnis konnte nicht durchsucht werden',
  twoConfusableCourts:
    'Zwei Gerichte heißen fast gleich. Prüfen Sie, welches zuständig ist.',
  severalConfusableCourts:
    'Mehrere Gerichte heißen fast gleich. Prüfen Sie, welches zuständig ist.',
  resultCount_one: '{{count}} Treffer angezeigt',
  resultCount_other: '{{count}} Treffer angezeigt',
  similar: 'Ähnlich',
  similarText:
    'Dieser Eintrag weicht von Ihrer Eingabe ab. Prüfen Sie Name und Anschrift.',
  unreachable: 'Nicht empfangsbereit',
  unreachableText:
    '{{name}} kann keine Nachrichten empfangen. Das Postfach wurde geschlossen oder hat kein gültiges Zertifikat.',
  alreadyAdded: 'Bereits Empfänger',
  favourite: 'Favorit',
  addFavourite: 'Zu Favoriten hinzufügen',
  removeFavourite: 'Aus Favoriten entfernen',
  showDetails: 'Zeigt den vollständigen Eintrag',
  selectEntry: '{{name}} auswählen',
  select: 'Als Empfänger auswählen',
  deselect: 'Abwählen',
  fullName: 'Vollständiger Name',
  firm: 'Kanzlei',
  address: 'Anschrift',
  recipientLimit: 'Eine Nachricht kann höchstens {{limit}} Empfänger haben.',
  addRecipients_one: '{{count}} Empfänger hinzufügen',
  addRecipients_other: '{{count}} Empfänger hinzufügen',
  writeMessage_one: 'An {{count}} Empfänger schreiben',
  writeMessage_other: 'An {{count}} Empfänger schreiben',
};
