import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../styles/Text';

interface PreviewFooterProps<Entry> {
  entries: readonly Entry[];
  entry: Entry;
  onSelect: (entry: Entry) => void;
  onExport: (target: 'save' | 'share') => void;
}

export function PreviewFooter<Entry>({
  entries,
  entry,
  onSelect,
  onExport,
}: PreviewFooterProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const hasPager = entries.length > 1;
  const entryIndex = entries.indexOf(entry);
  const previous = entries[entryIndex - 1];
  const next = entries[entryIndex + 1];
  return (
    <View className={clsx('border-line bg-surface', hasPager && 'border-t')}>
      {hasPager && (
        <View className="w-full max-w-form flex-row items-center self-center px-1.5">
          <IconButton
            icon="chevron-left"
            label={t('attachments.preview.previous')}
            isDisabled={!previous}
            onPress={() => previous && onSelect(previous)}
          />
          <Text weight="bold" className="flex-1 text-center">
            {t('attachments.preview.position', {
              number: entryIndex + 1,
              total: entries.length,
            })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('attachments.preview.next')}
            isDisabled={!next}
            onPress={() => next && onSelect(next)}
          />
        </View>
      )}
      <BottomBar className="flex-row flex-wrap gap-3 px-4 py-3">
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('attachments.save')}
          onPress={() => onExport('save')}
          className="grow"
        />
        <Button
          icon="open-in-new"
          label={t('attachments.openIn')}
          onPress={() => onExport('share')}
          className="grow-[8]"
        />
      </BottomBar>
    </View>
  );
}
