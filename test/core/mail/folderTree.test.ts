import { searchFolderNodes } from '../../../src/core/mail/folderSearch';
import {
  type FolderNode,
  listFolderNodes,
  omitCollapsedNodes,
} from '../../../src/core/mail/folderTree';
import { createFolder } from './mailFixtures';

const nodes = listFolderNodes([
  createFolder('Trash', { type: 'trash' }),
  createFolder('Berufung', { parentId: 'Müller', unreadCount: 4 }),
  createFolder('Archiv'),
  createFolder('Müller', { parentId: 'Inbox', unreadCount: 2 }),
  createFolder('Inbox', { type: 'inbox', unreadCount: 1 }),
]);

function getNames(list: FolderNode[]) {
  return list.map(node => node.folder.name);
}

test('lists subfolders under their parent, and custom folders last', () => {
  expect(getNames(nodes)).toEqual([
    'Inbox',
    'Müller',
    'Berufung',
    'Trash',
    'Archiv',
  ]);
});

test('sorts siblings in German order, with numbers by value', () => {
  const folders = ['Zoll', 'Akte 10', 'Ärzte', 'Akte 9'].map(name =>
    createFolder(name),
  );
  expect(getNames(listFolderNodes(folders))).toEqual([
    'Akte 9',
    'Akte 10',
    'Ärzte',
    'Zoll',
  ]);
});

test('sums the unread messages of each subtree', () => {
  expect(nodes.map(node => node.subtreeUnreadCount)).toEqual([7, 6, 4, 0, 0]);
});

test('omits every descendant of a collapsed folder', () => {
  expect(getNames(omitCollapsedNodes(nodes, ['Inbox']))).toEqual([
    'Inbox',
    'Trash',
    'Archiv',
  ]);
});

test.each([
  ['mueller', ['Müller']],
  ['berufng', ['Berufung']],
  ['steuer', []],
])('filters folders by the query %s', (query, expectedNames) => {
  const matches = searchFolderNodes(nodes, query, folder => folder.name);
  expect(getNames(matches)).toEqual(expectedNames);
});
