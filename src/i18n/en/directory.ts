export const directory = {
  title: 'Directory',
  searchLabel: 'Search the directory',
  searchPlaceholder: 'Name, city, postcode, SAFE-ID',
  filterLabel: 'Kind of recipient',
  filters: {
    all: 'All',
    court: 'Courts',
    lawyer: 'Lawyers',
    firm: 'Firms',
    notary: 'Notaries',
    authority: 'Authorities',
  },
  sections: {
    favourites: 'Favourites',
    recents: 'Recent correspondents',
  },
  start: {
    title: 'Who are you writing to?',
    text: 'Type a name, firm, city or postcode, or paste a SAFE-ID. Short forms such as “LG Köln” work too.',
  },
  noResults: {
    title: 'Nothing found',
    text: 'Try only the surname or the city, or check the spelling. A SAFE-ID must be complete.',
    offlineText:
      'Check the spelling, or search the whole directory once you are online.',
    filteredText:
      'Only “{{filter}}” was searched. The entry may be of another kind.',
    searchAllKinds: 'Search all kinds',
  },
  offline: {
    title: 'Offline',
    text: 'Only courts, favourites and recent correspondents are searched.',
    withoutCourtsText:
      'Only favourites and recent correspondents are searched. The courts are saved the next time you are online.',
  },
  searchFailed: 'The whole directory could not be searched',
  twoConfusableCourts:
    'Two courts have nearly this name. Check which one you need.',
  severalConfusableCourts:
    'Several courts have nearly this name. Check which one you need.',
  resultCount_one: '{{count}} result shown',
  resultCount_other: '{{count}} results shown',
  similar: 'Similar',
  similarText:
    'This is not exactly what you typed. Check the name and the address.',
  unreachable: 'Cannot receive mail',
  unreachableText:
    '{{name}} cannot receive mail. The mailbox has been closed or has no valid certificate.',
  alreadyAdded: 'Already a recipient',
  favourite: 'Favourite',
  addFavourite: 'Add to favourites',
  removeFavourite: 'Remove from favourites',
  showDetails: 'Shows the full entry',
  selectEntry: 'Select {{name}}',
  select: 'Select as recipient',
  deselect: 'Deselect',
  fullName: 'Full name',
  firm: 'Firm',
  address: 'Address',
  recipientLimit: 'A message can have at most {{limit}} recipients.',
  addRecipients_one: 'Add {{count}} recipient',
  addRecipients_other: 'Add {{count}} recipients',
  writeMessage_one: 'Write to {{count}} recipient',
  writeMessage_other: 'Write to {{count}} recipients',
};
