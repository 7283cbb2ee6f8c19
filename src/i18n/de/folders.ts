import type { folders as english } from '../en/folders';

export const folders: typeof english = {
  title: 'Ordner',
  names: {
    inbox: 'Posteingang',
    sent: 'Gesendet',
    drafts: 'Entwürfe',
    trash: 'Papierkorb',
    deleted: 'Gelöschter Ordner',
  },
  allFolders: 'Alle Ordner',
  compose: 'Verfassen',
  unreadCount: '{{count, number}} ungelesen',
  draftCount_one: '1 Entwurf',
  draftCount_other: '{{count}} Entwürfe',
  subfolder: 'Unterordner',
  selected: 'ausgewählt',
  subfoldersOf: 'Unterordner von {{name}}',
  optionsFor: 'Optionen für {{name}}',
  updated: 'Stand: {{time}}',
  notUpdated: 'Noch nicht aktualisiert',
  updating: 'Wird aktualisiert …',
  updateNow: '{{status}}. Jetzt aktualisieren',
  edit: 'Bearbeiten',
  editFolders: 'Ordner bearbeiten',
  done: 'Fertig',
  newFolder: 'Neuer Ordner',
  newSubfolder: 'Neuer Unterordner',
  inParent: 'In {{name}}',
  nameLabel: 'Ordnername',
  create: 'Ordner anlegen',
  rename: 'Ordner umbenennen',
  save: 'Speichern',
  delete: 'Ordner löschen',
  deleteTitle: '„{{name}}“ löschen?',
  deleteText:
    'Nur leere Ordner lassen sich löschen. Es geht also keine Nachricht verloren.',
  deleted: 'Ordner gelöscht',
  errors: {
    offline: 'Zum Ändern von Ordnern ist eine Verbindung nötig',
    nameLength:
      'Geben Sie einen Namen mit höchstens {{maxLength}} Zeichen ein.',
    folder_name_taken: 'Hier gibt es bereits einen Ordner mit diesem Namen.',
    folder_not_empty:
      'Der Ordner ist nicht leer. Verschieben Sie zuerst seine Nachrichten und löschen Sie seine Unterordner.',
    folder_missing: 'Der Ordner wurde auf einem anderen Gerät gelöscht.',
  },
};
