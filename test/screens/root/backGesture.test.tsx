import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, renderUnlockedApp } from '../../support/renderApp';
import { getHeading, pressButton } from '../../support/screenSteps';
import { createFakes } from '../../support/testContext';

/** The host views of react-native-screens; the last one is on top. */
function getNativeScreens() {
  return screen.UNSAFE_root.findAll(
    ({ type }: { type: unknown }) => type === 'RNSScreen',
  );
}

/** On iOS the native stack pops first, and then tells JavaScript. */
async function swipeBack() {
  fireEvent(getNativeScreens().at(-1), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });
  await flushUpdates();
}

beforeEach(async () => {
  const fakes = createFakes();
  fakes.server.lawyer.addMessage({ subject: 'Endurteil' });
  await renderUnlockedApp(fakes);
  await pressButton(/^Inbox/);
  await pressButton(/Endurteil/);
});

test('the back gesture starts only at the edge of a screen', () => {
  for (const { props } of getNativeScreens()) {
    expect(props.fullScreenSwipeEnabled).toBe('false');
  }
  expect.assertions(4);
});

test('a message that was swiped away opens again', async () => {
  await swipeBack();
  await pressButton(/Endurteil/);

  expect(getHeading('Endurteil')).toBeVisible();
});
