import { randomUUID } from 'node:crypto';

import { describeContract, expectApiError } from './describeContract';

describeContract(createParties => {
  test('a new mailbox has the four system folders', async () => {
    const { lawyer } = await createParties();

    const types = (await lawyer.api.listFolders()).map(folder => folder.type);

    expect(types.sort()).toEqual(['drafts', 'inbox', 'sent', 'trash']);
  });

  test('a renamed subfolder keeps its id and parent', async () => {
    const { lawyer } = await createParties();
    const parentId = await lawyer.getFolderId('inbox');
    const { id } = await lawyer.api.createFolder('Mandate', parentId);

    expect(await lawyer.api.renameFolder(id, ' Akten ')).toEqual({
      id,
      parentId,
      name: 'Akten',
      type: 'custom',
      unreadCount: 0,
    });
  });

  test("a sibling's name is refused in any letter case", async () => {
    const { lawyer } = await createParties();
    await lawyer.api.createFolder('Mandate', null);

    await expectApiError(
      lawyer.api.createFolder('MANDATE', null),
      'folder_name_taken',
    );
  });

  test('an unknown parent is a conflict', async () => {
    const { lawyer } = await createParties();

    await expectApiError(
      lawyer.api.createFolder('Mandate', randomUUID()),
      'folder_missing',
    );
  });

  test('a system folder cannot be deleted', async () => {
    const { lawyer } = await createParties();
    const sentId = await lawyer.getFolderId('sent');

    await expectApiError(lawyer.api.deleteFolder(sentId), 'invalid_value');
  });

  test('a folder with a subfolder cannot be deleted', async () => {
    const { lawyer } = await createParties();
    const parent = await lawyer.api.createFolder('Mandate', null);
    await lawyer.api.createFolder('Müller', parent.id);

    await expectApiError(
      lawyer.api.deleteFolder(parent.id),
      'folder_not_empty',
    );
  });
});
