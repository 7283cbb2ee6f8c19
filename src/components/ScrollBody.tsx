import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { BottomSpacer } from './BottomSpacer';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling column with the gutter, centred at form width on a tablet. */
export function ScrollBody({ ref, children }: ScrollBodyProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      <View className="w-full max-w-form grow gap-3 self-center px-4 pt-4">
        {children}
      </View>
      <BottomSpacer />
    </ScrollView>
  );
}
