import type { queue as english } from '../en/queue';

export const queue: typeof english = {
  title: 'Wartende Aktionen',
  showingSavedMail: 'Gespeicherter Stand',
  actionsWaiting_one: '1 Aktion wartet',
  actionsWaiting_other: '{{count, number}} Aktionen warten',
  answersNotSent_one: '1 eEB nicht gesendet',
  answersNotSent_other: '{{count, number}} eEB nicht gesendet',
  answersAndMore_one: '{{answers}}, 1 weitere Aktion',
  answersAndMore_other: '{{answers}}, {{count, number}} weitere Aktionen',
  notLoaded: 'Ihre Nachrichten konnten nicht geladen werden',
  failures: {
    offline: {
      title: 'Offline',
      text: 'Nachrichten werden geladen und wartende Aktionen gesendet, sobald Siegelpost wieder geöffnet und verbunden ist.',
    },
    server: {
      title: 'Serverstörung',
      text: 'Eine Anfrage an den Server ist fehlgeschlagen. Es geht nichts verloren; Siegelpost versucht es weiter, solange die App geöffnet ist.',
    },
    authentication: {
      title: 'Nicht angemeldet',
      text: 'Siegelpost kann sich nicht an diesem Postfach anmelden. Gespeicherte Nachrichten und wartende Aktionen bleiben erhalten. Prüfen Sie das Zertifikat in den Einstellungen.',
    },
    disk_full: {
      title: 'Speicher voll',
      text: 'Neue Nachrichten und Aktionen lassen sich nicht speichern. Schaffen Sie Platz auf diesem Gerät und versuchen Sie es erneut.',
    },
    storage: {
      title: 'Speicherfehler',
      text: 'Neue Nachrichten und Aktionen lassen sich nicht speichern. Versuchen Sie es erneut oder starten Sie das Gerät neu.',
    },
  },
  sections: {
    answers: 'Nicht gesendete Empfangsbekenntnisse',
    notices: 'Nicht ausgeführt',
    others: 'Änderungen am Postfach',
  },
  actions: {
    move: 'Nach „{{folder}}“ verschieben',
    ackConfirm: 'Empfang zum {{date}} bestätigen',
  },
  lastAttemptFailed: 'Letzter Versuch fehlgeschlagen',
  retry: 'Erneut versuchen',
  discard: 'Verwerfen',
  discardNamed: 'Verwerfen: {{action}}, {{subject}}',
  discardAnswer: {
    title: 'Erklärung verwerfen?',
    text: 'Siegelpost versucht dann nicht mehr, Ihre Erklärung zu „{{subject}}“ zu senden.',
    mayHaveArrived:
      'Es gab bereits einen Sendeversuch; die Erklärung kann also angekommen sein. Dann bleibt sie endgültig und erscheint nach der nächsten Aktualisierung wieder.',
    confirm: 'Erklärung verwerfen',
    keep: 'Erklärung behalten',
    tooLateTitle: 'Diese Erklärung wartet nicht mehr',
    tooLateText:
      'Sie hat den Server inzwischen erreicht. Das Ergebnis sehen Sie in der Nachricht.',
  },
  emptyTitle: 'Keine wartenden Aktionen',
  emptyText:
    'Empfangsbekenntnisse und Änderungen warten hier, bis sie den Server erreicht haben.',
  notices: {
    summary_one: '1 Aktion wurde nicht ausgeführt',
    summary_other: '{{count, number}} Aktionen wurden nicht ausgeführt',
    titles: {
      move: 'Nachricht nicht verschoben',
      trash: 'Nachricht nicht in den Papierkorb verschoben',
      markRead: 'Lesestatus nicht geändert',
      ackConfirm: 'Ihr Empfangsbekenntnis wurde nicht angenommen',
      ackReject: 'Ihre Ablehnung wurde nicht angenommen',
    },
    text: '„{{subject}}“ von {{sender}}: {{outcome}}',
    messageDeleted: 'Die Nachricht wurde aus dem Postfach gelöscht.',
    targetDeleted:
      'Den Zielordner gibt es nicht mehr. Die Nachricht liegt im Ordner „{{folder}}“.',
    location: 'Die Nachricht liegt im Ordner „{{folder}}“.',
    receipt: {
      none: 'Zu dieser Nachricht ist kein Empfangsbekenntnis angefordert.',
      pending:
        'Das Empfangsbekenntnis ist weiterhin offen. Geben Sie Ihre Erklärung erneut ab.',
      confirmed: 'Der Empfang ist zum {{date}} bestätigt.',
      rejected: 'Das Empfangsbekenntnis ist abgelehnt.',
    },
    corruptTitle: 'Eine wartende Aktion ist verloren gegangen',
    corruptText:
      'Sie ließ sich nicht von diesem Gerät lesen. Prüfen Sie Ihre offenen Empfangsbekenntnisse und Ihre letzten Änderungen.',
    openMessage: 'Öffnen',
    dismissAll: 'Alle ausblenden',
  },
};
