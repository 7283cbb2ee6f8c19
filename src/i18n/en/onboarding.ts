export const onboarding = {
  codeSource: 'Get your QR code in the web application at',
  welcome: {
    title: 'Your secure mailbox, always with you.',
    setUp: 'Set up once with a QR code',
    offline: 'Read your mail without a signal',
    encrypted: 'Encrypted on this device',
    footnote: 'Not connected to the official beA network.',
  },
  scanner: {
    title: 'Scan QR code',
    replacing: 'New certificate for {{name}}',
    help: 'Hold the QR code inside the frame',
    alreadyAdded: 'This mailbox is already added',
    deniedTitle: 'Camera access is turned off',
    deniedText:
      'Siegelpost needs the camera only to scan the QR code that transfers your certificate. Allow it in the system settings, then come back.',
    openSettings: 'Open settings',
    unavailableTitle: 'The camera did not start',
    unavailableText: 'Close other apps that use the camera, then try again.',
  },
  certificatePin: {
    title: 'Enter the certificate’s PIN',
    text: 'The PIN opens the certificate that you just transferred. You need it only this once, and it is not saved.',
    replacingText:
      'The PIN opens the new certificate. Your saved mail, drafts and waiting actions are kept.',
    label: 'Certificate PIN',
    show: 'Show PIN',
    hide: 'Hide PIN',
    submit: 'Continue',
    added: 'Mailbox added',
    replaced: 'Certificate replaced',
  },
  failures: {
    invalid_code:
      'Code invalid or expired — generate a new one in the web application',
    other_mailbox:
      'This code is for another mailbox. Generate one with this mailbox’s SAFE-ID.',
    wrong_pin: 'Wrong certificate PIN. Check it and try again.',
    unsupported_file:
      'This certificate file cannot be used. Generate a new code from a .p12 file that holds the certificate and its RSA key.',
    certificate_not_registered:
      'This certificate is not registered for this mailbox. Check the SAFE-ID, or ask your mailbox’s operator to register it.',
    certificate_expired:
      'This certificate has expired. Order a new one and generate a new code with it.',
    certificate_revoked:
      'This certificate was revoked. Order a new one and generate a new code with it.',
    offline: 'No connection. Nothing was saved; try again when you are online.',
    server:
      'The server is not available right now. Nothing was saved; try again in a moment.',
    storage:
      'The certificate could not be saved on this device. Check that there is free space, then try again.',
  },
  appPin: {
    title: 'Choose an app PIN',
    biometricsTitle: 'Unlock faster',
    face: 'Open Siegelpost with your face. Your PIN always works too.',
    fingerprint:
      'Open Siegelpost with your fingerprint. Your PIN always works too.',
    useBiometrics: 'Use biometrics',
    skipBiometrics: 'Not now',
  },
  startFailed: {
    unavailable: {
      title: 'Siegelpost could not start',
      text: 'Its data on this device cannot be read right now. Nothing was deleted. Check that there is free space, then try again.',
    },
    keys_lost: {
      title: 'Set up Siegelpost again',
      text: 'This device no longer has the keys to your mailboxes, which can happen after a restore or a system update. Your mail is safe on the server. Drafts and unsent receipt answers cannot be recovered.',
    },
  },
};
