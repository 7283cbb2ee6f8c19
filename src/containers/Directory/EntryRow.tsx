import type { DirectoryEntry } from '@siegelpost/contract';
import { getHighlights, type SearchQuery } from '@siegelpost/contract/search';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { formatAddress, getAddressRanges } from './address';
import { HighlightedText } from './HighlightedText';
import { SelectionToggle } from './SelectionToggle';
import type { SelectionStatus } from './useRecipientSelection';

interface EntryRowProps {
  entry: DirectoryEntry;
  query: SearchQuery;
  status: SelectionStatus;
  isFavourite: boolean;
  onPress: () => void;
  onToggle: () => void;
}

export function EntryRow({
  entry,
  query,
  status,
  isFavourite,
  onPress,
  onToggle,
}: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const highlights = useMemo(() => getHighlights(query, entry), [query, entry]);

  const kind = t(`common.kinds.${entry.kind}`);
  const address = formatAddress(entry);
  const hasToggle = status === 'selectable' || status === 'selected';
  const badges = compact<ComponentProps<typeof Badge> | false>([
    !entry.reachable && {
      tone: 'danger',
      icon: 'email-off-outline',
      label: t('directory.unreachable'),
    },
    status === 'added' && {
      tone: 'success',
      icon: 'check',
      label: t('directory.alreadyAdded'),
    },
    entry.similar && {
      tone: 'attention',
      icon: 'approximately-equal',
      label: t('directory.similar'),
    },
  ]);
  const description = compact([
    entry.name,
    kind,
    entry.firm,
    address,
    isFavourite && t('directory.favourite'),
    ...badges.map(({ label }) => label),
  ]).join(', ');

  return (
    <View className="flex-row">
      <Pressable
        role="button"
        aria-label={description}
        accessibilityHint={t('directory.showDetails')}
        onPress={() => onPress()}
        className={clsx(
          'flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60',
          !hasToggle && 'pr-4',
        )}
      >
        <View>
          <Avatar name={entry.name} kind={entry.kind} />
          {isFavourite && (
            <View className="absolute -bottom-1 -right-1 rounded-full border-2 border-surface bg-accent p-0.5">
              <Icon name="star" size={12} color="black" />
            </View>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text size="base" weight="bold">
            <HighlightedText
              size="base"
              text={entry.name}
              ranges={highlights.name}
            />
          </Text>
          {entry.firm ? (
            <Text size="xs">
              <HighlightedText
                size="xs"
                text={entry.firm}
                ranges={highlights.firm}
              />
            </Text>
          ) : null}
          <Text size="xs" color="muted">
            {address ? `${kind} · ` : kind}
            <HighlightedText
              size="xs"
              text={address}
              ranges={getAddressRanges(entry, highlights)}
            />
          </Text>
          {badges.length > 0 && (
            <View className="flex-row flex-wrap gap-1 pt-1">
              {badges.map(badge => (
                <Badge key={badge.label} {...badge} />
              ))}
            </View>
          )}
        </View>
      </Pressable>
      {hasToggle && (
        <SelectionToggle
          label={t('directory.selectEntry', { name: entry.name })}
          isSelected={status === 'selected'}
          onPress={onToggle}
        />
      )}
    </View>
  );
}
