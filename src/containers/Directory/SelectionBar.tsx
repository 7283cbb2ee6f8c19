import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import type { RecipientSelection } from './useRecipientSelection';

interface SelectionBarProps {
  selection: RecipientSelection;
  label: string;
  onConfirm: () => void;
}

/** Names what is picked, since a pick from an earlier search has no row. */
export function SelectionBar({
  selection,
  label,
  onConfirm,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomBar className="gap-1 pb-3 pt-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {selection.entries.map(entry => (
          <Pressable
            key={entry.safeId}
            role="button"
            aria-label={t('directory.deselectEntry', { name: entry.name })}
            onPress={() => selection.toggleEntry(entry)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <View className="flex-row items-center gap-1 rounded-full bg-inset py-1.5 pl-3 pr-2">
              <Text weight="bold">{entry.name}</Text>
              <Icon name="close" size={16} />
            </View>
          </Pressable>
        ))}
      </ScrollView>
      <Button label={label} onPress={onConfirm} className="mx-4" />
    </BottomBar>
  );
}
