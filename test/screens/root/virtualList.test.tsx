import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { VirtualList } from '../../../src/components/VirtualList';

function createList(testIds: string[]) {
  return (
    <VirtualList
      data={testIds}
      renderItem={({ item }) => <View testID={item} />}
    />
  );
}

function getCellLayoutHandler(testId: string) {
  let element = screen.getByTestId(testId);
  while (!element.props.onLayout) {
    element = element.parent!;
  }
  return element.props.onLayout;
}

test('ignores a layout event that arrives after its row was removed', () => {
  render(createList(['first', 'second']));
  const handleLayout = getCellLayoutHandler('second');

  screen.rerender(createList(['first']));

  const layout = { x: 0, y: 0, width: 400, height: 60 };
  expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
});
