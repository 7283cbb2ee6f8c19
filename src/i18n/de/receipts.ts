import type { receipts as english } from '../en/receipts';

export const receipts: typeof english = {
  listTitle: 'Offene eEB',
  railLabel: 'Offene eEB',
  toAnswer_one: '1 offenes Empfangsbekenntnis',
  toAnswer_other: '{{count}} offene Empfangsbekenntnisse',
  oldestArrivedToday: 'Ältestes heute eingegangen',
  oldestArrived_one: 'Ältestes gestern eingegangen',
  oldestArrived_other: 'Ältestes vor {{count}} Tagen eingegangen',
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
  requestText:
    'Das Datum in Ihrem Empfangsbekenntnis gilt als Tag der Zustellung.',
  receivedOn: 'Zustellungsdatum: {{date}}',
  rejectedFor: 'Begründung: {{reason}}',
  delivery: {
    delivered: 'Ihre Antwort wurde an {{sender}} übermittelt.',
    sending: 'Ihre Antwort wird an {{sender}} übermittelt.',
    notSent: 'Ihre Antwort wurde noch nicht an {{sender}} übermittelt.',
    unknown:
      'Es steht nicht fest, ob Ihre Antwort an {{sender}} übermittelt wurde.',
  },
  leavesWhen: {
    offline:
      'Die Antwort wird erst gesendet, wenn Siegelpost wieder geöffnet und verbunden ist.',
    server:
      'Die Antwort wird erst gesendet, wenn Siegelpost geöffnet und der Server wieder erreichbar ist.',
    authentication:
      'Die Antwort wird erst gesendet, wenn sich Siegelpost wieder an diesem Postfach anmelden kann. Prüfen Sie das Zertifikat in den Einstellungen.',
    disk_full:
      'Die Antwort wird erst gesendet, wenn auf diesem Gerät wieder Speicher frei ist.',
    storage:
      'Die Antwort wird erst gesendet, wenn Siegelpost wieder auf diesem Gerät speichern kann.',
  },
  parties: 'Von {{mailbox}} an {{sender}}',
  arrived: 'Eingang {{time}}',
  final: 'Diese Antwort ist endgültig.',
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
    title: 'Empfangsbekenntnis ablehnen',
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
      'Dieses Empfangsbekenntnis ist nicht mehr offen, daher wurde Ihre Antwort nicht gespeichert. Den aktuellen Stand sehen Sie in der Nachricht.',
    invalid_day:
      'Wählen Sie ein Datum zwischen dem Tag des Eingangs und heute.',
    invalid_reason: 'Geben Sie eine Begründung mit 1 bis 500 Zeichen ein.',
  },
};
