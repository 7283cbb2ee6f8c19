import type { Folder } from '@siegelpost/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { FOLDER_ICONS, getFolderName } from './folderLabels';

/** The steps shrink, so that a deep folder keeps room for its name. */
const INDENT_CLASSES = [
  'pl-0',
  'pl-5',
  'pl-10',
  'pl-12',
  'pl-14',
  'pl-16',
  'pl-[72px]',
];

interface FolderTitleProps {
  folder: Folder;
  depth: number;
  isBold?: boolean;
  subtitle?: string;
}

/** The indented icon and name of a row in a folder tree. */
export function FolderTitle({
  folder,
  depth,
  isBold = false,
  subtitle,
}: FolderTitleProps): ReactNode {
  const { t } = useTranslation();
  const name = getFolderName(folder, t);
  return (
    <View
      className={clsx(
        'flex-1 flex-row items-center gap-3',
        INDENT_CLASSES[depth] ?? INDENT_CLASSES.at(-1),
      )}
    >
      <Icon
        name={FOLDER_ICONS[folder.type]}
        color={folder.type === 'custom' ? 'muted' : 'ink'}
      />
      <View className="flex-1">
        <Text
          size="base"
          weight={isBold ? 'bold' : 'medium'}
          // Wrapping would split a single word at an arbitrary letter.
          numberOfLines={name.includes(' ') ? 2 : 1}
        >
          {name}
        </Text>
        {subtitle ? (
          <Text size="xs" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
