import { DirectoryApi } from '../../src/core/directory/directoryApi';
import { COURT } from '../fakes/server/fixtures';
import { describeContract } from './describeContract';

const { signal } = new AbortController();

describeContract(createParties => {
  test.each([COURT.name, COURT.city!, COURT.postcode!])(
    'a search for %s finds the court',
    async query => {
      const { lawyer, court } = await createParties();
      const directory = new DirectoryApi(lawyer.context.client);

      const entries = await directory.searchEntries(
        { q: query, limit: 20, offset: 0 },
        signal,
      );

      expect(entries).toContainEqual({
        ...COURT,
        safeId: court.safeId,
        firm: null,
        reachable: true,
        similar: false,
      });
    },
  );

  test('a lookup omits a closed mailbox', async () => {
    const { lawyer, court } = await createParties();
    const directory = new DirectoryApi(lawyer.context.client);
    await court.mailbox.close();

    expect(
      await directory.getEntries([lawyer.safeId, court.safeId]),
    ).toMatchObject([{ safeId: lawyer.safeId }]);
  });

  test('an unchanged list of courts is not sent again', async () => {
    const { lawyer } = await createParties();
    const directory = new DirectoryApi(lawyer.context.client);
    const firstResponse = await directory.listCourts(undefined);

    expect(await directory.listCourts(firstResponse?.etag)).toBeNull();
  });
});
