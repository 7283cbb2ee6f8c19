import type { mailboxes as english } from '../en/mailboxes';

export const mailboxes: typeof english = {
  title: 'Postfächer',
  add: 'Postfach hinzufügen',
  active: 'Aktiv',
  switcher: 'Postfach wechseln. Aktiv: {{name}}',
  switcherWithAttention:
    'Postfach wechseln. Aktiv: {{name}}. In einem anderen Postfach ist etwas zu erledigen',
  nothingUnread: 'Alles gelesen',
  notSent: '{{count}} nicht gesendet',
  replaceCertificate: 'Zertifikat ersetzen',
  setUpAgain: 'Neu einrichten',
  status: {
    valid: 'Gültig bis {{date}}',
    expiringToday: 'Zertifikat läuft heute ab',
    expiring_one: 'Zertifikat läuft morgen ab',
    expiring_other: 'Zertifikat läuft in {{count}} Tagen ab',
    certificate_expired: 'Zertifikat abgelaufen',
    certificate_revoked: 'Zertifikat gesperrt',
    certificate_lost: 'Zertifikat fehlt auf diesem Gerät',
    reauthentication_failed: 'Erneute Anmeldung fehlgeschlagen',
  },
  advice: {
    expiring:
      'Ersetzen Sie es vor dem {{date}}, um hier weiter Nachrichten zu empfangen und zu senden.',
    blocked:
      'Gespeicherte Nachrichten bleiben lesbar. Bis Sie das Zertifikat ersetzen, wird nichts abgerufen oder gesendet.',
    reauthentication:
      'Gespeicherte Nachrichten, Entwürfe und wartende Aktionen bleiben erhalten. Bis die Anmeldung gelingt, wird nichts abgerufen oder gesendet.',
  },
  lost: {
    title_one: 'Ein Postfach muss neu eingerichtet werden',
    title_other: '{{count}} Postfächer müssen neu eingerichtet werden',
    text: 'Dieses Gerät hat die Schlüssel verloren. Die Nachrichten liegen sicher auf dem Server; Entwürfe und nicht gesendete Empfangsbekenntnisse lassen sich nicht wiederherstellen.',
  },
  unsent: {
    warning: 'Noch nicht gesendet und danach verloren: {{items}}.',
    answers_one: '{{count}} Empfangsbekenntnis',
    answers_other: '{{count}} Empfangsbekenntnisse',
    messages_one: '{{count}} Nachricht ohne bestätigte Übermittlung',
    messages_other: '{{count}} Nachrichten ohne bestätigte Übermittlung',
    drafts_one: '{{count}} Entwurf',
    drafts_other: '{{count}} Entwürfe',
    changes_one: '{{count}} Änderung an einer Nachricht',
    changes_other: '{{count}} Änderungen an Nachrichten',
  },
};
