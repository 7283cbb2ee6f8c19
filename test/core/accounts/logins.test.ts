import { selectActiveAccount } from '../../../src/reducers/accounts';
import { selectSession } from '../../../src/reducers/connection';
import { refreshMailbox } from '../../../src/reducers/mail';
import { replaceLawyerCertificate } from '../../support/accountSteps';
import { createFakes } from '../../support/testContext';
import {
  createUnlockedStore,
  getAccountId,
  restartAndUnlock,
} from '../../support/testStore';
import { flushPromises } from '../../support/waiting';

async function enrolLawyer() {
  const fakes = createFakes();
  const store = await createUnlockedStore(fakes);
  const accountId = getAccountId(store, fakes.server.lawyer);
  return { ...fakes, store, accountId };
}

test.each([
  { route: 'GET /changes', isSessionExpired: false },
  { route: 'POST /session', isSessionExpired: true },
])(
  'a late refusal of the previous certificate in $route does not block its replacement',
  async ({ route, isSessionExpired }) => {
    const { accountId, server, store } = await enrolLawyer();
    server.lawyer.certificates.revokeAll();
    if (isSessionExpired) {
      server.expireSessions();
    }
    const releaseRefusal = server.holdResponses(route, { times: 1 });
    void store.dispatch(refreshMailbox(accountId));
    await flushPromises();

    await replaceLawyerCertificate(store, server);
    releaseRefusal();
    await flushPromises();

    expect(selectSession(store.getState(), accountId).failure).toBeNull();
  },
);

describe('a mailbox that was renamed on the server', () => {
  async function renameAndLogIn() {
    const app = await enrolLawyer();
    const { lawyer } = app.server;
    jest.replaceProperty(lawyer, 'fixture', {
      ...lawyer.fixture,
      name: 'Dr. Julia Sommer',
    });
    app.server.expireSessions();
    await app.store.dispatch(refreshMailbox(app.accountId));
    await flushPromises();
    return app;
  }

  test('has its new name after the next login', async () => {
    const { store } = await renameAndLogIn();

    expect(selectActiveAccount(store.getState())?.displayName).toBe(
      'Dr. Julia Sommer',
    );
  });

  test('keeps its new name through an offline restart', async () => {
    const { device } = await renameAndLogIn();
    device.network.setConnected(false);

    const store = await restartAndUnlock(device);

    expect(selectActiveAccount(store.getState())?.displayName).toBe(
      'Dr. Julia Sommer',
    );
  });
});
