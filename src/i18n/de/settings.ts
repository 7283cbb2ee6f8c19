import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Einstellungen',
  version: 'Siegelpost {{version}}',
  security: 'Sicherheit',
  appearance: 'Darstellung',
  themes: { system: 'System', light: 'Hell', dark: 'Dunkel' },
  changePin: {
    title: 'PIN ändern',
    current: 'Bisherige PIN eingeben',
    next: 'Neue PIN wählen',
    done: 'PIN geändert',
  },
  storage: {
    title: 'Speicher',
    used: 'Offline gespeichert',
    clear: 'Cache leeren',
    clearTitle: 'Cache leeren?',
    clearText:
      'Die gespeicherten Nachrichten und Anhänge aller Postfächer werden von diesem Gerät entfernt und online neu geladen. Postfächer, Entwürfe und wartende Aktionen bleiben erhalten.',
    clearOfflineWarning:
      'Nachrichten lassen sich gerade nicht laden. Sie können sie danach also nicht sofort wieder lesen.',
    cleared: 'Cache geleert',
  },
  mailbox: {
    title: 'Postfach',
    owner: 'Inhaber/in',
    addedAt: 'Hinzugefügt am {{date}}',
    lastSyncAt: 'Zuletzt aktualisiert',
    certificate: 'Zertifikat',
    validUntil: 'Gültig bis',
    fingerprint: 'Fingerabdruck (SHA-256)',
    activate: 'Zu diesem Postfach wechseln',
    remove: 'Postfach entfernen',
    removeTitle: 'Dieses Postfach entfernen?',
    removeText:
      'Zertifikat, gespeicherte Nachrichten und Entwürfe von {{name}} werden auf diesem Gerät gelöscht. Das Postfach und seine Nachrichten bleiben auf dem Server.',
    removed: 'Postfach entfernt',
  },
};
