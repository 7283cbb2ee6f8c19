import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  codeSource: 'Ihren QR-Code erhalten Sie in der Webanwendung:',
  welcome: {
    title: 'Ihr sicheres Postfach, immer dabei.',
    setUp: 'Einmal per QR-Code einrichten',
    offline: 'Nachrichten auch offline lesen',
    encrypted: 'Auf diesem Gerät verschlüsselt',
    footnote: 'Nicht mit dem offiziellen beA verbunden.',
  },
  scanner: {
    title: 'QR-Code scannen',
    replacing: 'Neues Zertifikat für {{name}}',
    help: 'Halten Sie den QR-Code in den Rahmen',
    alreadyAdded: 'Dieses Postfach wurde bereits hinzugefügt',
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedText:
      'Siegelpost braucht die Kamera nur für den QR-Code, der Ihr Zertifikat überträgt. Erlauben Sie den Zugriff in den Systemeinstellungen und kehren Sie dann zurück.',
    openSettings: 'Einstellungen öffnen',
    unavailableTitle: 'Die Kamera startet nicht',
    unavailableText:
      'Schließen Sie andere Apps, die die Kamera nutzen, und versuchen Sie es erneut.',
  },
  certificatePin: {
    title: 'PIN des Zertifikats eingeben',
    text: 'Die PIN öffnet das soeben übertragene Zertifikat. Siegelpost fragt nur dieses eine Mal danach und speichert sie nicht.',
    replacingText:
      'Die PIN öffnet das neue Zertifikat. Gespeicherte Nachrichten, Entwürfe und wartende Aktionen bleiben erhalten.',
    label: 'Zertifikats-PIN',
    show: 'PIN anzeigen',
    hide: 'PIN verbergen',
    submit: 'Weiter',
    added: 'Postfach hinzugefügt',
    replaced: 'Zertifikat ersetzt',
  },
  failures: {
    invalid_code:
      'Code ungültig oder abgelaufen – erzeugen Sie in der Webanwendung einen neuen',
    other_mailbox:
      'Dieser Code gehört zu einem anderen Postfach. Erzeugen Sie einen mit der SAFE-ID dieses Postfachs.',
    wrong_pin:
      'Falsche Zertifikats-PIN. Prüfen Sie die Eingabe und versuchen Sie es erneut.',
    unsupported_file:
      'Diese Zertifikatsdatei ist nicht verwendbar. Erzeugen Sie einen neuen Code aus einer .p12-Datei mit dem Zertifikat und seinem RSA-Schlüssel.',
    certificate_not_registered:
      'Dieses Zertifikat ist für dieses Postfach nicht freigeschaltet. Prüfen Sie die SAFE-ID oder lassen Sie es vom Betreiber des Postfachs freischalten.',
    certificate_expired:
      'Dieses Zertifikat ist abgelaufen. Bestellen Sie ein neues und erzeugen Sie damit einen neuen Code.',
    certificate_revoked:
      'Dieses Zertifikat wurde gesperrt. Bestellen Sie ein neues und erzeugen Sie damit einen neuen Code.',
    offline:
      'Keine Verbindung. Es wurde nichts gespeichert; versuchen Sie es erneut, sobald Sie online sind.',
    server:
      'Der Server ist gerade nicht erreichbar. Es wurde nichts gespeichert; versuchen Sie es gleich noch einmal.',
    storage:
      'Das Zertifikat konnte auf diesem Gerät nicht gespeichert werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  appPin: {
    title: 'App-PIN wählen',
    biometricsTitle: 'Schneller entsperren',
    face: 'Öffnen Sie Siegelpost per Gesichtserkennung. Ihre PIN gilt weiterhin.',
    fingerprint:
      'Öffnen Sie Siegelpost per Fingerabdruck. Ihre PIN gilt weiterhin.',
    useBiometrics: 'Biometrie verwenden',
    skipBiometrics: 'Jetzt nicht',
  },
  startFailed: {
    unavailable: {
      title: 'Siegelpost konnte nicht starten',
      text: 'Die Daten auf diesem Gerät sind gerade nicht lesbar. Es wurde nichts gelöscht. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
    },
    keys_lost: {
      title: 'Siegelpost neu einrichten',
      text: 'Dieses Gerät hat die Schlüssel zu Ihren Postfächern nicht mehr, etwa nach einer Wiederherstellung oder einem Systemupdate. Ihre Nachrichten liegen sicher auf dem Server. Entwürfe und nicht gesendete Empfangsbekenntnisse lassen sich nicht wiederherstellen.',
    },
  },
};
