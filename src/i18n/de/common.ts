import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Siegelpost',
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suchtext löschen',
  close: 'Schließen',
  dismiss: 'Ausblenden',
  loading: 'Wird geladen',
  retry: 'Erneut versuchen',
  notAvailableOffline: 'Offline nicht verfügbar',
  noSubject: '(Kein Betreff)',
  ownReference: 'Eigenes Aktenzeichen',
  otherReference: 'Fremdes Aktenzeichen',
  safeId: 'SAFE-ID',
  selectedCount: '{{count, number}} ausgewählt',
  kinds: {
    court: 'Gericht',
    lawyer: 'Anwalt/Anwältin',
    firm: 'Kanzlei',
    notary: 'Notariat',
    authority: 'Behörde',
  },
  errors: {
    offline:
      'Dafür ist eine Verbindung nötig. Versuchen Sie es erneut, sobald Sie online sind.',
    server:
      'Der Server ist gerade nicht erreichbar. Versuchen Sie es gleich noch einmal.',
    reauthentication_failed:
      'Die Anmeldung an diesem Postfach ist fehlgeschlagen. Versuchen Sie es erneut oder ersetzen Sie das Zertifikat in den Einstellungen.',
    certificate_expired:
      'Das Zertifikat ist abgelaufen. Ersetzen Sie es in den Einstellungen, um wieder online zu arbeiten.',
    certificate_revoked:
      'Das Zertifikat wurde gesperrt. Ersetzen Sie es in den Einstellungen, um wieder online zu arbeiten.',
    disk_full:
      'Der Speicher dieses Geräts ist voll, daher wurde nichts gespeichert. Schaffen Sie Platz und versuchen Sie es erneut.',
    io: 'Das Speichern auf dem Gerät ist fehlgeschlagen. Versuchen Sie es erneut.',
    unknown: 'Das hat nicht funktioniert. Versuchen Sie es erneut.',
  },
  crash: {
    title: 'Diese Ansicht ist abgestürzt',
    text: 'Ihre Nachrichten, gespeicherten Entwürfe und wartenden Aktionen sind weiterhin auf diesem Gerät.',
    recover: 'Zurück zum Start',
  },
};
