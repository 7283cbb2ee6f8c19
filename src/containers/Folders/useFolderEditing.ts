import {
  type Folder,
  folderNameSchema,
  MAX_NAME_LENGTH,
} from '@siegelpost/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getFolderName } from '../../components/mail/folderLabels';
import type { MenuItem } from '../../components/sheets/MenuSheet';
import { useSheets } from '../../components/sheets/useSheets';
import { showToast } from '../../components/Toast';
import { hasErrorCode } from '../../core/api/errors';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useErrorText } from '../../hooks/useErrorText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsOffline } from '../../reducers/connection';
import { createFolder, deleteFolder, renameFolder } from '../../reducers/mail';

const FOLDER_ERROR_CODES = [
  'folder_name_taken',
  'folder_not_empty',
  'folder_missing',
] as const;

interface FolderEditing {
  /** A null `parent` creates a top-level folder. */
  promptNewFolder: (parent: Folder | null) => void;
  showFolderMenu: (folder: Folder) => void;
}

export function useFolderEditing(): FolderEditing {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const getErrorText = useErrorText();
  const { id: accountId } = useActiveAccount();
  const isOffline = useAppSelector(selectIsOffline);

  return useMemo(() => {
    function getFolderErrorText(error: unknown): string {
      const code = FOLDER_ERROR_CODES.find(each => hasErrorCode(error, each));
      return code ? t(`folders.errors.${code}`) : getErrorText(error);
    }

    /** Resolves with the error text for the name field, or null. */
    async function submitName(
      input: string,
      saveName: (name: string) => Promise<unknown>,
    ): Promise<string | null> {
      const name = folderNameSchema.safeParse(input);
      return name.success
        ? saveName(name.data).then(() => null, getFolderErrorText)
        : t('folders.errors.nameLength', { maxLength: MAX_NAME_LENGTH });
    }

    function promptNewFolder(parent: Folder | null): void {
      sheets.showTextPrompt({
        title: parent ? t('folders.newSubfolder') : t('folders.newFolder'),
        text: parent
          ? t('folders.inParent', { name: getFolderName(parent, t) })
          : undefined,
        label: t('folders.nameLabel'),
        submitLabel: t('folders.create'),
        onSubmit: input =>
          submitName(input, name =>
            dispatch(createFolder(accountId, name, parent?.id ?? null)),
          ),
      });
    }

    function promptRename(folder: Folder): void {
      sheets.showTextPrompt({
        title: t('folders.rename'),
        label: t('folders.nameLabel'),
        initialValue: folder.name,
        submitLabel: t('folders.save'),
        onSubmit: input =>
          submitName(input, name =>
            dispatch(renameFolder(accountId, folder.id, name)),
          ),
      });
    }

    async function confirmDeletion({ id, name }: Folder): Promise<void> {
      const isConfirmed = await sheets.askConfirmation({
        title: t('folders.deleteTitle', { name }),
        text: t('folders.deleteText'),
        confirmLabel: t('folders.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      try {
        await dispatch(deleteFolder(accountId, id));
        showToast({ text: t('folders.deleted') });
      } catch (error) {
        showToast({ text: getFolderErrorText(error), isError: true });
      }
    }

    function showFolderMenu(folder: Folder): void {
      const items: MenuItem[] = [
        {
          icon: 'folder-plus-outline',
          label: t('folders.newSubfolder'),
          onPress: () => promptNewFolder(folder),
        },
      ];
      if (folder.type === 'custom') {
        items.push(
          {
            icon: 'pencil-outline',
            label: t('folders.rename'),
            onPress: () => promptRename(folder),
          },
          {
            icon: 'trash-can-outline',
            label: t('folders.delete'),
            isDestructive: true,
            onPress: () => void confirmDeletion(folder),
          },
        );
      }
      sheets.showMenu({ title: getFolderName(folder, t), items });
    }

    function showOfflineError(): void {
      showToast({ text: t('folders.errors.offline'), isError: true });
    }

    return isOffline
      ? { promptNewFolder: showOfflineError, showFolderMenu: showOfflineError }
      : { promptNewFolder, showFolderMenu };
  }, [accountId, dispatch, getErrorText, isOffline, sheets, t]);
}
