import type { Language } from '../http/language';

const ENGLISH = {
  otherLanguage: { code: 'de', name: 'Deutsch' },
  title: 'Add your mailbox to the app',
  introduction:
    'This page turns your certificate file into a QR code for the Siegelpost app on your phone or tablet.',
  safeIdLabel: 'SAFE-ID of the mailbox',
  fileLabel: 'Certificate file',
  filePrompt: 'Choose a file or drop it here',
  fileHint: 'Its name ends in .p12 or .pfx',
  submit: 'Show QR code',
  privacy:
    'The file is encrypted in this browser, and only the QR code holds the key. This page never asks for the certificate’s PIN.',
  codeTitle: 'Scan this code with the app',
  codeLabel: 'QR code',
  validFor: 'Valid for',
  steps: [
    'Open Siegelpost and tap “Add mailbox”.',
    'Point the camera at this code.',
    'Enter your certificate’s PIN in the app.',
  ],
  codeWarning: 'The code works once. Let nobody else scan or photograph it.',
  done: 'Done',
  expiredTitle: 'This code has expired',
  expiredText:
    'A code is valid for ten minutes. If your mailbox is already in the app, there is nothing more to do.',
  renew: 'Create a new code',
  footnote: 'Siegelpost is not connected to the official beA network.',
  noScript:
    'Turn on JavaScript: this page needs it to encrypt your certificate file.',
  safeIdErrors: {
    missingSafeId: 'Enter the SAFE-ID of your mailbox.',
    unknownMailbox: 'No mailbox has this SAFE-ID. Check it for typing errors.',
  },
  fileErrors: {
    missingFile: 'Choose your certificate file.',
    unreadableFile: 'This file cannot be read. Choose it again.',
    wrongFileKind:
      'This is not a certificate file with a private key. Choose the file that ends in .p12 or .pfx.',
    fileTooLarge:
      'This file is too large. Export only this certificate with its key, and choose that file.',
  },
  formErrors: {
    insecureContext:
      'Your browser encrypts only on a secure page. Open this address with https://.',
    rateLimited:
      'Too many codes were created from this network. Wait a minute and try again.',
    unavailable:
      'The server cannot be reached, so no code was created. Check your connection and try again.',
  },
};

export type PageTexts = typeof ENGLISH;

const GERMAN: PageTexts = {
  otherLanguage: { code: 'en', name: 'English' },
  title: 'Postfach in der App einrichten',
  introduction:
    'Diese Seite macht aus Ihrer Zertifikatsdatei einen QR-Code für die Siegelpost-App auf Ihrem Smartphone oder Tablet.',
  safeIdLabel: 'SAFE-ID des Postfachs',
  fileLabel: 'Zertifikatsdatei',
  filePrompt: 'Datei auswählen oder hier ablegen',
  fileHint: 'Der Name endet auf .p12 oder .pfx',
  submit: 'QR-Code anzeigen',
  privacy:
    'Die Datei wird in diesem Browser verschlüsselt; den Schlüssel enthält nur der QR-Code. Diese Seite fragt nie nach der PIN des Zertifikats.',
  codeTitle: 'Scannen Sie diesen Code mit der App',
  codeLabel: 'QR-Code',
  validFor: 'Noch gültig:',
  steps: [
    'Öffnen Sie Siegelpost und tippen Sie auf „Postfach hinzufügen“.',
    'Richten Sie die Kamera auf diesen Code.',
    'Geben Sie in der App die PIN Ihres Zertifikats ein.',
  ],
  codeWarning:
    'Der Code gilt nur einmal. Lassen Sie ihn von niemand anderem scannen oder fotografieren.',
  done: 'Fertig',
  expiredTitle: 'Dieser Code ist abgelaufen',
  expiredText:
    'Ein Code gilt zehn Minuten. Ist Ihr Postfach schon in der App, ist nichts weiter zu tun.',
  renew: 'Neuen Code erzeugen',
  footnote: 'Siegelpost ist nicht mit dem offiziellen beA-Netz verbunden.',
  noScript:
    'Schalten Sie JavaScript ein: Diese Seite verschlüsselt damit Ihre Zertifikatsdatei.',
  safeIdErrors: {
    missingSafeId: 'Geben Sie die SAFE-ID Ihres Postfachs ein.',
    unknownMailbox:
      'Zu dieser SAFE-ID gibt es kein Postfach. Prüfen Sie sie auf Tippfehler.',
  },
  fileErrors: {
    missingFile: 'Wählen Sie Ihre Zertifikatsdatei aus.',
    unreadableFile:
      'Diese Datei lässt sich nicht lesen. Wählen Sie sie erneut aus.',
    wrongFileKind:
      'Das ist keine Zertifikatsdatei mit privatem Schlüssel. Wählen Sie die Datei mit der Endung .p12 oder .pfx.',
    fileTooLarge:
      'Diese Datei ist zu groß. Exportieren Sie nur dieses Zertifikat mit seinem Schlüssel und wählen Sie die neue Datei.',
  },
  formErrors: {
    insecureContext:
      'Ihr Browser verschlüsselt nur auf einer sicheren Seite. Öffnen Sie diese Adresse mit https://.',
    rateLimited:
      'Aus diesem Netz wurden zu viele Codes erzeugt. Versuchen Sie es in einer Minute erneut.',
    unavailable:
      'Der Server ist nicht erreichbar; es wurde kein Code erzeugt. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  },
};

export const TEXTS_BY_LANGUAGE: Record<Language, PageTexts> = {
  en: ENGLISH,
  de: GERMAN,
};
