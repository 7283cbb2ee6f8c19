import type { receipts as english } from '../en/receipts';

export const receipts: typeof english = {
  listTitle: 'Offene eEB',
  railLabel: 'Offene eEB',
  toAnswer_one: '1 offenes Empfangs\u00ADbekenntnis',
  toAnswer_other: '{{count}} offene Empfangs\u00ADbekenntnisse',
  oldestArrivedToday: 'Ältester Eingang: heute',
  oldestArrived_one: 'Ältester Eingang: gestern',
  oldestArrived_other: 'Ältester Eingang: vor {{count}} Tagen',
  status: {
    requested: 'eEB angefordert',
    awaited: 'eEB ausstehend',
    confirmed: 'Bestätigt',
    confirmedSending: 'Bestätigt · wird gesendet',
    confirmedNotSent: 'Bestätigt · nicht gesendet',
    rejected: 'Abgelehnt',
    rejectedSending: 'Abgelehnt · wird gesendet',
    rejectedNotSent: 'Abgelehnt · nicht gesendet',
  },
  requestTitle: 'Empfangsbekenntnis angefordert',
  requestText:
    'Das Datum in Ihrem Empfangsbekenntnis gilt als Tag der Zustellung.',
  receivedOn: 'Zustellungsdatum: {{date}}',
  rejectedFor: 'Begründung: {{reason}}',
  delivery: {
    delivered: 'Ihre Erklärung wurde an {{sender}} übermittelt.',
    sending: 'Ihre Erklärung wird an {{sender}} übermittelt.',
    notSent: 'Ihre Erklärung wurde noch nicht an {{sender}} übermittelt.',
    unknown:
      'Es steht nicht fest, ob Ihre Erklärung an {{sender}} übermittelt wurde.',
  },
  leavesWhen: {
    offline:
      'Die Erklärung wird erst gesendet, wenn Siegelpost wieder geöffnet und verbunden ist.',
    server:
      'Die Erklärung wird erst gesendet, wenn Siegelpost geöffnet und der Server wieder erreichbar ist.',
    authentication:
      'Die Erklärung wird erst gesendet, wenn sich Siegelpost wieder an diesem Postfach anmelden kann. Prüfen Sie das Zertifikat in den Einstellungen.',
    disk_full:
      'Die Erklärung wird erst gesendet, wenn auf diesem Gerät wieder Speicher frei ist.',
    storage:
      'Die Erklärung wird erst gesendet, wenn Siegelpost wieder auf diesem Gerät speichern kann.',
  },
  parties: 'Von {{mailbox}} an {{sender}}',
  arrived: 'Eingang {{time}}',
  final: 'Diese Erklärung ist endgültig.',
  confirm: {
    title: 'Empfang bestätigen',
    submit: 'Zum {{date}} bestätigen',
    documentsMissing_one:
      'Zu dieser Nachricht gehört 1 Dokument, das nicht auf diesem Gerät ist. Sie können es derzeit nicht öffnen.',
    documentsMissing_other:
      'Zu dieser Nachricht gehören {{count}} Dokumente, die nicht auf diesem Gerät sind. Sie können sie derzeit nicht öffnen.',
  },
  day: {
    label: 'Zustellung: Tag Ihrer Kenntnisnahme',
    change: 'Ändern',
    changeLabel: 'Zustellungsdatum ändern',
    title: 'Zustellungsdatum',
    text: 'Der Tag, an dem Sie die Dokumente als zugestellt entgegengenommen haben. Nach ihm richten sich die Fristen.',
    arrival: 'Tag des Eingangs',
    showEarlier: 'Frühere Tage anzeigen',
  },
  reject: {
    open: 'Ablehnen',
    title: 'Empfangs\u00ADbekenntnis ablehnen',
    submit: 'Endgültig ablehnen',
    groundsLabel: 'Amtliche Ablehnungsgründe',
    grounds: {
      notParty: 'Zustellungsempfänger nicht am Verfahren beteiligt.',
      unclear: 'Inhalt der Sendung unklar oder unvollständig.',
      certificate: 'Zertifikatsprüfung fehlgeschlagen.',
    },
    reason: 'Begründung (erforderlich)',
    placeholder: 'Grund wählen oder frei formulieren',
    tooLong_one: 'Die Begründung ist 1 Zeichen zu lang.',
    tooLong_other: 'Die Begründung ist {{count}} Zeichen zu lang.',
  },
  errors: {
    not_pending:
      'Dieses Empfangsbekenntnis ist nicht mehr offen, daher wurde Ihre Erklärung nicht gespeichert. Den aktuellen Stand sehen Sie in der Nachricht.',
    invalid_day:
      'Wählen Sie ein Datum zwischen dem Tag des Eingangs und heute.',
    invalid_reason: 'Geben Sie eine Begründung mit 1 bis 500 Zeichen ein.',
  },
};
