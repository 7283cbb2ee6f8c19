import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '../styles/Text';

interface FilterChipsProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** A single choice in a row that scrolls sideways; brings its own gutter. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onValueChange(option.value)}
              className="min-h-11 min-w-11 justify-center active:opacity-60"
            >
              <View
                className={clsx(
                  'rounded-full border px-3.5 py-[7px]',
                  isSelected
                    ? 'border-accent bg-accent'
                    : 'border-line bg-surface',
                )}
              >
                <Text weight="bold" color={isSelected ? 'black' : 'ink'}>
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
