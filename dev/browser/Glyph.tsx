import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';

export type GlyphName = keyof typeof glyphMap;

/** A decorative icon for the preview's own HTML. */
export function Glyph({ name }: { name: GlyphName }): ReactNode {
  return (
    <i className="glyph" aria-hidden>
      {String.fromCodePoint(glyphMap[name])}
    </i>
  );
}
