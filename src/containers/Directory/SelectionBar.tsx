import { type ReactNode, useRef } from 'react';
import { ScrollView } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { RecipientChip } from '../../components/RecipientChip';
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
  const chipsRef = useRef<ScrollView>(null);
  return (
    <BottomBar className="gap-2 pb-3 pt-2">
      <ScrollView
        ref={chipsRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
        onContentSizeChange={() => chipsRef.current?.scrollToEnd()}
      >
        {selection.entries.map(entry => (
          <RecipientChip
            key={entry.safeId}
            name={entry.name}
            kind={entry.kind}
            onRemove={() => selection.toggleEntry(entry)}
          />
        ))}
      </ScrollView>
      <Button label={label} onPress={onConfirm} className="mx-4" />
    </BottomBar>
  );
}
