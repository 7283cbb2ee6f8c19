import { switchAccount } from '../../../src/reducers/accounts';
import {
  listClosed,
  listOpened,
  messageCheckToggled,
  messageOpened,
  messagesDeselected,
  searchChanged,
  selectHasSelectedList,
  selectHasSelectedMessage,
} from '../../../src/reducers/selection';
import { createFakes } from '../../support/testContext';
import { createUnlockedStore, getAccountId } from '../../support/testStore';

test('L1: no part of the selection crosses into another mailbox', async () => {
  const fakes = createFakes();
  const { lawyer, firm } = fakes.server;
  const store = await createUnlockedStore(fakes, [lawyer, firm]);
  const initialSelection = store.getState().selection;
  const accountId = getAccountId(store, firm);
  store.dispatch(listOpened({ type: 'openReceipts' }));
  store.dispatch(searchChanged('Urteil'));
  store.dispatch(messageOpened('shared-id'));
  store.dispatch(messageCheckToggled('shared-id'));

  await store.dispatch(switchAccount(accountId));

  expect(store.getState().selection).toEqual({
    ...initialSelection,
    accountId,
  });
});

test('opening a message from the default list also opens that list', async () => {
  const store = await createUnlockedStore(createFakes());

  store.dispatch(messageOpened('a'));

  expect(selectHasSelectedList(store.getState())).toBe(true);
});

test('closing the list closes its message', async () => {
  const store = await createUnlockedStore(createFakes());
  store.dispatch(messageOpened('a'));

  store.dispatch(listClosed());

  expect(selectHasSelectedMessage(store.getState())).toBe(false);
});

test('moving other messages leaves the open message open', async () => {
  const store = await createUnlockedStore(createFakes());
  store.dispatch(messageOpened('a'));

  store.dispatch(messagesDeselected(['b']));

  expect(selectHasSelectedMessage(store.getState())).toBe(true);
});
