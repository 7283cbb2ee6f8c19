import type { TextRange } from '@siegelpost/contract/search';
import { Fragment, type ReactNode } from 'react';

import { Text } from '../../styles/Text';

interface HighlightedTextProps {
  text: string;
  /** Sorted and disjoint. */
  ranges: readonly TextRange[];
  size: 'xs' | 'base';
}

/** Spans for use inside a `Text` of the same size. */
export function HighlightedText({
  text,
  ranges,
  size,
}: HighlightedTextProps): ReactNode {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text size={size} weight="bold" className="bg-attention-tint">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
