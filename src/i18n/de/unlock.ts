import type { unlock as english } from '../en/unlock';

export const unlock: typeof english = {
  title: 'PIN eingeben',
  pinField: 'PIN, {{enteredCount}} von {{totalCount}} Ziffern eingegeben',
  deleteDigit: 'Letzte Ziffer löschen',
  newPinText: 'Mit diesen sechs Ziffern entsperren Sie Siegelpost künftig.',
  repeatPin: 'PIN wiederholen',
  repeatPinText: 'Geben Sie dieselben sechs Ziffern noch einmal ein.',
  pinMismatch: 'Die PINs stimmen nicht überein. Beginnen Sie von vorn.',
  wrongPin_one: 'Falsche PIN. Noch {{count}} Versuch bis zur Sperre.',
  wrongPin_other: 'Falsche PIN. Noch {{count}} Versuche bis zur Sperre.',
  storageFailure:
    'Der sichere Speicher des Geräts ist nicht verfügbar. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  lockedOut: 'Zu viele Fehlversuche',
  countdown: 'Nächster Versuch in {{duration}}',
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min {{seconds}} s',
    hours: '{{hours}} h {{minutes}} min',
  },
  biometrics: {
    unlock: 'Mit Biometrie entsperren',
    promptTitle: 'Siegelpost entsperren',
    promptCancel: 'PIN verwenden',
    enablePromptTitle: 'Biometrie einschalten',
    notEnabled: 'Biometrie wurde nicht eingeschaltet.',
    changedTitle: 'Biometrie wurde ausgeschaltet',
    changedText:
      'Die Gesichter oder Fingerabdrücke auf diesem Gerät wurden geändert. Nach Eingabe der PIN können Sie Biometrie in den Einstellungen wieder einschalten.',
  },
  reset: {
    offer: 'PIN vergessen? App zurücksetzen',
    title: 'Siegelpost zurücksetzen?',
    text: 'Alle Postfächer werden mit Zertifikaten, gespeicherten Nachrichten, Entwürfen und wartenden Aktionen von diesem Gerät entfernt. Ihre Nachrichten bleiben auf dem Server. Um ein Postfach wieder hinzuzufügen, brauchen Sie einen neuen QR-Code und die Zertifikats-PIN.',
    confirm: 'Zurücksetzen und alles entfernen',
  },
};
