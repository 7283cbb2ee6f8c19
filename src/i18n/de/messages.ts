import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  today: 'Heute',
  yesterday: 'Gestern',
  refresh: 'Aktualisieren',
  incomplete:
    'Es sind noch nicht alle Nachrichten auf diesem Gerät. Die übrigen werden bei der nächsten Aktualisierung geladen.',
  filters: {
    label: 'Filter',
    all: 'Alle',
    unread: 'Ungelesen',
    receiptRequested: 'eEB angefordert',
  },
  search: {
    open: 'Postfach durchsuchen',
    title: 'Suche in allen Ordnern',
    field: 'Absender, Betreff oder Az.',
  },
  selection: {
    start: 'Nachrichten auswählen',
    all: 'Alle wählen',
    none: 'Keine wählen',
  },
  empty: {
    all: {
      title: 'Keine Nachrichten in diesem Ordner',
      text: 'Ziehen Sie nach unten, um neue Nachrichten abzurufen.',
    },
    unread: {
      title: 'Keine ungelesenen Nachrichten',
      text: 'Unter „Alle“ sehen Sie den ganzen Ordner.',
    },
    receiptRequested: {
      title: 'Keine offenen Empfangsbekenntnisse in diesem Ordner',
      text: 'Unter „Alle“ sehen Sie den ganzen Ordner.',
    },
    openReceipts: {
      title: 'Keine offenen Empfangsbekenntnisse',
      text: 'Neue Anforderungen aus allen Ordnern erscheinen hier.',
    },
    searchResults: {
      title: 'Keine Nachrichten gefunden',
      text: 'Prüfen Sie die Schreibweise oder verwenden Sie weniger Wörter. Nachrichtentexte und Anhänge werden nicht durchsucht.',
    },
  },
  row: {
    unread: 'Ungelesen',
    to: 'An {{names}}',
  },
  actions: {
    reply: 'Antworten',
    forward: 'Weiterleiten',
    move: 'Verschieben',
    trash: 'Papierkorb',
    moveToTrash: 'In den Papierkorb verschieben',
    delete: 'Löschen',
    read: 'Gelesen',
    unread: 'Ungelesen',
    markRead: 'Als gelesen markieren',
    markUnread: 'Als ungelesen markieren',
    report: 'Übermittlungsprotokoll',
  },
  move: {
    title_one: 'Nachricht verschieben',
    title_other: '{{count, number}} Nachrichten verschieben',
    filter: 'Ordner suchen',
    currentFolder: 'Aktueller Ordner',
    noMatch: 'Kein Ordner hat einen ähnlichen Namen.',
    moreFolders_one: '1 weiterer Ordner. Geben Sie seinen Namen ein.',
    moreFolders_other:
      '{{count, number}} weitere Ordner. Geben Sie einen Namen ein.',
  },
  moved_one: 'Nach „{{folderName}}“ verschoben',
  moved_other: '{{count, number}} Nachrichten nach „{{folderName}}“ verschoben',
  undo: 'Rückgängig',
  updating: '{{count, number}} Nachrichten werden aktualisiert …',
  deletion: {
    offline: 'Zum endgültigen Löschen ist eine Verbindung nötig',
    notInTrash:
      'Das Löschen endete bei einer Nachricht, die auf dem Server nicht im Papierkorb liegt.',
    title_one: 'Nachricht endgültig löschen?',
    title_other: '{{count, number}} Nachrichten endgültig löschen?',
    text_one:
      '„{{subject}}“ wird mit Anhängen und Übermittlungsprotokoll aus diesem Postfach gelöscht. Das lässt sich nicht rückgängig machen.',
    text_other:
      'Die Nachrichten werden mit Anhängen und Übermittlungsprotokollen aus diesem Postfach gelöscht. Das lässt sich nicht rückgängig machen.',
    unanswered_one:
      'Ein Absender wartet noch auf Ihr Empfangsbekenntnis. Nach dem Löschen können Sie es nicht mehr abgeben.',
    unanswered_other:
      'Die Absender warten noch auf {{count, number}} Empfangsbekenntnisse. Nach dem Löschen können Sie diese nicht mehr abgeben.',
    confirm: 'Endgültig löschen',
    busy: '{{count, number}} Nachrichten werden gelöscht …',
    done_one: 'Nachricht gelöscht',
    done_other: '{{count, number}} Nachrichten gelöscht',
  },
  detail: {
    title: 'Nachricht',
    moreActions: 'Weitere Aktionen',
    arrived: 'Eingang {{time}}',
    senderLabel: 'Von {{senderName}}, {{arrival}}',
    sender: 'Absender',
    senderSafeId: 'SAFE-ID des Absenders',
    recipients: 'An',
    arrivalTime: 'Eingang in diesem Postfach',
    noText: 'Diese Nachricht enthält keinen Text.',
    offlineText:
      'Text und Anhänge werden geladen, sobald Sie wieder verbunden sind.',
    loadFailed: 'Die Nachricht konnte nicht geladen werden',
    noSelectionTitle: 'Keine Nachricht ausgewählt',
    noSelectionText: 'Wählen Sie eine Nachricht, um sie hier zu lesen.',
    missingTitle: 'Diese Nachricht wurde gelöscht',
    missingText: 'Sie befindet sich nicht mehr in diesem Postfach.',
  },
};
