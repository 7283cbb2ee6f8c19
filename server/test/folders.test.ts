import type { TestMailbox } from '../../dev/client/testMailbox';
import { expectError } from './support/expectError';
import { setUpTestBackend } from './support/setUpTestBackend';

const backend = setUpTestBackend();
let mailbox: TestMailbox;

beforeEach(async () => {
  mailbox = await backend.createMailbox();
});

function postFolder(name: string, parentId: string | null = null) {
  return mailbox.request('POST', '/folders', { body: { name, parentId } });
}

function renameFolder(id: string, name: string) {
  return mailbox.request('PATCH', `/folders/${id}`, { body: { name } });
}

test('system folders are listed first, then custom folders by name', async () => {
  for (const name of ['Zivil', 'Akte 10', 'Änderung', 'Akte 9']) {
    await mailbox.createFolder(name);
  }

  const names = (await mailbox.listFolders()).map(folder => folder.name);

  expect(names.join()).toBe(
    'Inbox,Sent,Drafts,Trash,Akte 9,Akte 10,Änderung,Zivil',
  );
});

test('parent selects the direct children', async () => {
  const parent = await mailbox.createFolder('Mandate');
  const child = await mailbox.createFolder('Meier', parent.id);
  await mailbox.createFolder('Berufung', child.id);

  expect(
    await mailbox.fetchJson('GET', `/folders?parent=${parent.id}`),
  ).toEqual([child]);
});

test('unreadCount counts the unread messages of each folder', async () => {
  const { id } = await mailbox.receiveMessage(mailbox);
  await mailbox.receiveMessage(mailbox);
  await mailbox.receiveMessage(mailbox);
  await mailbox.fetchJson('POST', `/messages/${id}/trash`, {});

  expect(await mailbox.listFolders()).toMatchObject([
    { type: 'inbox', unreadCount: 2 },
    { type: 'sent', unreadCount: 0 },
    { type: 'drafts', unreadCount: 0 },
    { type: 'trash', unreadCount: 1 },
  ]);
});

describe('creating', () => {
  test("refuses a sibling's name in any letter case", async () => {
    await mailbox.createFolder('Müller');

    expectError(await postFolder(' MÜLLER '), 'folder_name_taken');
  });

  test('allows the same name under another parent', async () => {
    const { id } = await mailbox.createFolder('Müller');

    expect((await postFolder('Müller', id)).status).toBe(200);
  });

  test('refuses a blank name', async () => {
    expectError(await postFolder('  '), 'invalid_value', { field: 'name' });
  });

  test.each(['drafts', 'trash'] as const)(
    'refuses %s as the parent',
    async type => {
      const response = await postFolder('Alt', await mailbox.getFolderId(type));

      expectError(response, 'invalid_value', { field: 'parentId' });
    },
  );
});

describe('renaming', () => {
  test('can change only the letter case', async () => {
    const folder = await mailbox.createFolder('akten');

    await renameFolder(folder.id, 'Akten');

    expect(await mailbox.listFolders()).toContainEqual({
      ...folder,
      name: 'Akten',
    });
  });

  test("refuses a sibling's name", async () => {
    await mailbox.createFolder('Akten');
    const { id } = await mailbox.createFolder('Archiv');

    expectError(await renameFolder(id, 'Akten'), 'folder_name_taken');
  });

  test('refuses a system folder', async () => {
    expectError(
      await renameFolder(await mailbox.getFolderId('inbox'), 'Post'),
      'invalid_value',
    );
  });
});

describe('deleting', () => {
  test('removes an empty custom folder', async () => {
    const folder = await mailbox.createFolder('Akten');

    await mailbox.fetchJson('DELETE', `/folders/${folder.id}`);

    expect(await mailbox.listFolders()).not.toContainEqual(folder);
  });

  test('refuses a folder with a message', async () => {
    const { id: folderId } = await mailbox.createFolder('Akten');
    const { id } = await mailbox.receiveMessage(mailbox);
    await mailbox.fetchJson('POST', `/messages/${id}/move`, { folderId });

    expectError(
      await mailbox.request('DELETE', `/folders/${folderId}`),
      'folder_not_empty',
    );
  });

  test('refuses a folder with a subfolder', async () => {
    const { id } = await mailbox.createFolder('Akten');
    await mailbox.createFolder('Meier', id);

    expectError(
      await mailbox.request('DELETE', `/folders/${id}`),
      'folder_not_empty',
    );
  });

  test('refuses a system folder', async () => {
    const id = await mailbox.getFolderId('drafts');

    expectError(
      await mailbox.request('DELETE', `/folders/${id}`),
      'invalid_value',
    );
  });
});
