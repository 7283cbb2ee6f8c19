import type { compose as english } from '../en/compose';

export const compose: typeof english = {
  titles: {
    new: 'Neue Nachricht',
    reply: 'Antwort',
    forward: 'Weiterleitung',
  },
  from: 'Von {{name}}',
  saved: 'Gespeichert',
  notSaved: 'Nicht gespeichert',
  attribution: 'Am {{time}} schrieb {{name}}:',
  originalUnavailable:
    'Diese Nachricht ist noch nicht auf dem Gerät. Zum Weiterleiten ist eine Verbindung nötig.',
  fields: {
    recipients: 'An',
    addRecipient: 'Empfänger hinzufügen',
    removeRecipient: 'Empfänger {{name}} entfernen',
    subject: 'Betreff',
    subjectPlaceholder: 'Worum geht es?',
    referencePlaceholder: 'Noch keines',
    body: 'Nachricht',
    requestAck: 'Empfangs\u00ADbekenntnis anfordern',
  },
  fieldErrors: {
    recipientRequired: 'Fügen Sie mindestens einen Empfänger hinzu',
    tooManyRecipients: 'Höchstens {{limit}} Empfänger',
    recipientUnreachable:
      'Entfernen Sie {{name}} oder wählen Sie ein anderes Postfach',
    subjectRequired: 'Geben Sie einen Betreff ein',
    tooLong: 'Höchstens {{limit}} Zeichen, derzeit {{length}}',
  },
  files: {
    none: 'Anhänge',
    sizeOfTotal: '{{size}} von {{total}}',
    forwarded: '{{size}} · weitergeleitet',
    addFiles: 'Dateien anhängen',
    addPhotos: 'Fotos anhängen',
    adding: 'Dateien werden angehängt …',
    more_one: 'und 1 weitere Datei',
    more_other: 'und {{count}} weitere Dateien',
    preview: 'Vorschau',
    rename: 'Umbenennen',
    remove: 'Entfernen',
    removeNamed: 'Datei {{name}} entfernen',
    renameTitle: 'Datei umbenennen',
    name: 'Dateiname',
    errors: {
      name_taken: 'Eine andere Datei dieser Nachricht heißt bereits so',
      too_many: 'Höchstens {{maxCount}} Anhänge. Entfernen Sie Dateien.',
      too_large: 'Insgesamt höchstens {{maxSize}}. Entfernen Sie Dateien.',
      invalid_name: 'Ein Dateiname muss 1 bis {{maxLength}} Zeichen haben',
    },
  },
  rejectedFiles: {
    title_one: '1 Datei wurde nicht angehängt',
    title_other: '{{count}} Dateien wurden nicht angehängt',
    too_many: 'Eine Nachricht fasst höchstens {{maxCount}} Anhänge',
    too_large: 'Die Nachricht wäre größer als {{maxSize}}',
    disk_full: 'Der Speicher dieses Geräts ist voll',
    storage: 'Die Datei konnte nicht gelesen werden',
  },
  conflicts: {
    title_one: 'Dieser Name ist bereits im Entwurf',
    title_other: '{{count}} Namen sind bereits im Entwurf',
    text: 'Wenn Sie beide behalten, erhält die neue Datei eine Nummer.',
    staleSignature:
      'Die Signaturdatei im Entwurf gehört zur früheren Fassung. Signieren Sie das Dokument nach dem Ersetzen erneut.',
    replace: 'Ersetzen',
    keepBoth: 'Beide behalten',
  },
  court: {
    characters:
      'Gerichte nehmen keine Leerzeichen, Klammern oder anderen Sonderzeichen in Dateinamen an.',
    length: 'Gerichte nehmen Dateinamen mit höchstens {{limit}} Zeichen an.',
    duplicate: 'Gerichte nehmen keine gleichnamigen Dateien an.',
    suggestion: '<name>{{name}}</name> verwenden?',
    suggestions_one:
      '<name>{{name}}</name> verwenden und 1 weiteren Namen korrigieren?',
    suggestions_other:
      '<name>{{name}}</name> verwenden und {{count}} weitere Namen korrigieren?',
    repair_one: 'Umbenennen',
    repair_other: 'Alle umbenennen',
    noAttachment:
      'Es ist keine Datei angehängt. Gerichte erwarten den Schriftsatz als PDF.',
    wrongFormat_one:
      '{{name}} ist kein PDF. Gerichte nehmen PDF an, TIFF nur zusätzlich.',
    wrongFormat_other:
      '{{count}} Dateien, etwa {{name}}, sind keine PDFs. Gerichte nehmen PDF an, TIFF nur zusätzlich.',
    emptyFile_one: '{{name}} ist leer.',
    emptyFile_other: '{{count}} Dateien, etwa {{name}}, sind leer.',
  },
  review: {
    title: 'Prüfen und senden',
    from: 'Aus Ihrem Postfach {{name}}',
    reference: 'Fremdes Aktenzeichen: {{reference}}',
    noFiles: 'Keine Anhänge',
    appealNote:
      'Ihre Antwort geht an {{name}}. Ein Rechtsmittel ist meist beim höheren Gericht einzulegen.',
    changeRecipient: 'Empfänger ändern',
    offlineNote:
      'Dieses Gerät scheint offline zu sein. In diesem Fall bleibt die Nachricht in den Entwürfen und wird nicht gesendet.',
    confirm: 'Jetzt senden',
  },
  send: {
    action: 'Senden',
    cancel: 'Senden abbrechen',
    connecting: 'Verbindung wird hergestellt …',
    uploading: 'Dateien werden hochgeladen …',
    posting: 'Wird übermittelt …',
    checkAgain: 'Erneut prüfen',
    stillUnknown: 'Die Übermittlung ließ sich noch nicht prüfen.',
    delivered: 'Nachricht übermittelt',
  },
  status: {
    draft: 'Entwurf',
    sending: 'Wird gesendet …',
    unsent: 'Nicht gesendet',
    unknown: 'Übermittlung ungeklärt',
    sent: 'Übermittelt',
  },
  unknownText:
    'Der Server hat nicht geantwortet; die Nachricht kann angekommen sein. Siegelpost klärt das, sobald eine Verbindung besteht. Bis dahin können Sie sie nicht bearbeiten, verwerfen oder erneut senden.',
  sendErrors: {
    offline: 'Zum Senden ist eine Verbindung nötig',
    cancelled: 'Sie haben das Senden abgebrochen.',
    interrupted: 'Siegelpost wurde beendet, bevor die Nachricht gesendet war.',
    voided:
      'Die Nachricht hat den Server nicht erreicht. Sie können sie erneut senden, ohne dass sie doppelt eingeht.',
    server_unavailable:
      'Der Server ist gerade nicht erreichbar. Senden Sie gleich noch einmal.',
    reauthentication_failed: '$t(common.errors.reauthentication_failed)',
    certificate_expired: '$t(common.errors.certificate_expired)',
    certificate_revoked: '$t(common.errors.certificate_revoked)',
    mailbox_closed:
      'Ihr Postfach wurde geschlossen und kann nicht mehr senden.',
    too_large:
      'Die Anhänge überschreiten die Grenze des Servers. Entfernen Sie Dateien.',
    upload_quota_exceeded:
      'Andere Geräte laden gerade zu viele Dateien in dieses Postfach hoch. Senden Sie gleich noch einmal.',
    refused:
      'Der Server hat die Nachricht nicht angenommen. Prüfen Sie sie und senden Sie erneut.',
    disk_full:
      'Der Speicher dieses Geräts ist voll. Schaffen Sie Platz und senden Sie erneut.',
    storage:
      'Die Nachricht konnte nicht auf dem Gerät gespeichert werden. Senden Sie erneut.',
    recipient_unreachable:
      '{{name}} kann keine Nachrichten empfangen: Das Postfach ist geschlossen oder hat kein gültiges Zertifikat. Niemand hat diese Nachricht erhalten.',
    upload_offline:
      'Zum Senden ist eine Verbindung nötig. Das Hochladen von {{name}} wird beim erneuten Senden fortgesetzt.',
    upload_failed:
      '{{name}} konnte nicht hochgeladen werden. Senden Sie erneut.',
    file_corrupt:
      '{{name}} ist auf diesem Gerät beschädigt. Entfernen Sie die Datei und hängen Sie sie erneut an.',
    forwarded_file_missing:
      '{{name}} ist nicht mehr verfügbar, weil die zugehörige Nachricht gelöscht wurde. Entfernen Sie die Datei, um den Rest zu senden.',
  },
  unsentNote:
    'Die Nachricht wurde nicht gesendet. Sie bleibt in den Entwürfen und wird erst gesendet, wenn Sie auf „Senden“ tippen.',
  saveFailure: {
    title: 'Dieser Entwurf ist nicht gespeichert',
    retry: 'Erneut speichern',
    disk_full:
      'Der Speicher dieses Geräts ist voll. Schaffen Sie Platz, bevor Sie Siegelpost schließen.',
    storage:
      'Wird Siegelpost jetzt beendet, gehen Ihre letzten Änderungen verloren.',
  },
  leave: {
    title: 'Entwurf behalten?',
    text: 'Er bleibt in den Entwürfen auf diesem Gerät.',
    unsentText:
      'Die Nachricht wurde nicht gesendet. Das geschieht erst, wenn Sie auf „Senden“ tippen.',
    keep: 'Entwurf behalten',
    discard: 'Entwurf verwerfen',
    continue: 'Weiter bearbeiten',
  },
  drafts: {
    emptyText:
      'Entwürfe werden beim Schreiben gespeichert und bleiben auf diesem Gerät.',
    noRecipient: '(Kein Empfänger)',
    discardNamed: 'Entwurf {{subject}} verwerfen',
    discardTitle: 'Entwurf verwerfen?',
    discardText:
      '„{{subject}}“ wurde nicht gesendet. Das Verwerfen ist endgültig.',
    unsent_one: '1 Nachricht nicht gesendet',
    unsent_other: '{{count}} Nachrichten nicht gesendet',
    unknown_one: 'Übermittlung von 1 Nachricht ungeklärt',
    unknown_other: 'Übermittlung von {{count}} Nachrichten ungeklärt',
    sending_one: '1 Nachricht wird gesendet …',
    sending_other: '{{count}} Nachrichten werden gesendet …',
    corrupt_one: '1 Entwurf ist beschädigt',
    corrupt_other: '{{count}} Entwürfe sind beschädigt',
  },
  corrupt: {
    draftTitle: 'Ein Entwurf ist nicht lesbar',
    draftText:
      'Er wurde auf diesem Gerät beschädigt. Falls Sie schon auf „Senden“ getippt hatten, sehen Sie unter „Gesendet“ nach, bevor Sie ihn neu schreiben.',
    filesTitle: 'Anhänge sind verloren gegangen',
    filesText:
      'Die Dateien von „{{subject}}“ wurden auf diesem Gerät beschädigt. Hängen Sie sie erneut an.',
  },
  delivery: {
    stored_one: 'Im Siegelpost-Postfach des Empfängers eingegangen',
    stored_other: 'In den Siegelpost-Postfächern der Empfänger eingegangen',
    pending: 'eEB ausstehend',
    confirmed: 'Empfang bestätigt',
    rejected: 'eEB abgelehnt',
    match_one: 'Die Datei stimmt mit Ihrem Anhang überein',
    matchBoth: 'Beide Dateien stimmen mit Ihren Anhängen überein',
    match_other:
      'Alle {{count, number}} Dateien stimmen mit Ihren Anhängen überein',
    mismatch:
      'Die übermittelten Dateien weichen von Ihren Anhängen ab. Öffnen und prüfen Sie sie.',
    unchecked:
      'Dieses Gerät kennt die angehängten Originale nicht. Das Protokoll nennt ihre Prüfsummen.',
    report: 'Übermittlungsprotokoll (PDF)',
  },
  incoming: {
    title_one: '1 Datei anhängen',
    title_other: '{{count}} Dateien anhängen',
    failedTitle: 'Keine Datei angekommen',
    failed_one:
      '{{name}} konnte nicht gelesen werden. Teilen Sie die Datei erneut.',
    failed_other:
      '{{count}} Dateien, etwa {{name}}, konnten nicht gelesen werden. Teilen Sie sie erneut.',
    mailbox: 'Senden aus',
    destination: 'Anhängen an',
    reply: 'Antwort an {{name}}',
    drafts: 'Oder an einen Entwurf',
  },
};
