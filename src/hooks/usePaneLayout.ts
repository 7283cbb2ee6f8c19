import { useWindowDimensions } from 'react-native';

const MIN_RAIL_LAYOUT_WIDTH = 700;
const MIN_WIDE_LAYOUT_WIDTH = 1_000;

/** `rail` and `wide` show three panes; `rail` narrows the folder pane. */
export type PaneLayout = 'single' | 'rail' | 'wide';

export function usePaneLayout(): PaneLayout {
  const { width } = useWindowDimensions();
  if (width >= MIN_WIDE_LAYOUT_WIDTH) {
    return 'wide';
  }
  return width >= MIN_RAIL_LAYOUT_WIDTH ? 'rail' : 'single';
}
