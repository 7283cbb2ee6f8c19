export const unlock = {
  title: 'Enter your PIN',
  pinField: 'PIN, {{enteredCount}} of {{totalCount}} digits entered',
  deleteDigit: 'Delete last digit',
  newPinText: 'These six digits unlock Siegelpost from now on.',
  repeatPin: 'Repeat the PIN',
  repeatPinText: 'Enter the same six digits once more.',
  pinMismatch: 'The two PINs did not match. Start again.',
  wrongPin_one: 'Wrong PIN. {{count}} attempt left before entry is blocked.',
  wrongPin_other: 'Wrong PIN. {{count}} attempts left before entry is blocked.',
  storageFailure:
    'The device’s secure storage is not available. Check that there is free space, then try again.',
  lockedOut: 'Too many wrong attempts',
  countdown: 'Try again in {{duration}}',
  duration: {
    seconds: '{{seconds}} s',
    minutes: '{{minutes}} min {{seconds}} s',
    hours: '{{hours}} h {{minutes}} min',
  },
  biometrics: {
    unlock: 'Unlock with biometrics',
    promptTitle: 'Unlock Siegelpost',
    promptCancel: 'Use PIN',
    enablePromptTitle: 'Turn on biometric unlock',
    notEnabled: 'Biometric unlock was not turned on.',
    changedTitle: 'Biometric unlock was turned off',
    changedText:
      'The faces or fingerprints on this device have changed. Enter your PIN, then turn it on again in Settings.',
  },
  reset: {
    offer: 'Forgot your PIN? Reset the app',
    title: 'Reset Siegelpost?',
    text: 'This removes all mailboxes from this device, with their certificates, saved mail, drafts and waiting actions. Your mail stays on the server. To add a mailbox again you need a new QR code and its certificate PIN.',
    confirm: 'Reset and remove everything',
  },
};
