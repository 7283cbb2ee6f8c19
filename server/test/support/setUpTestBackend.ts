import {
  startTestBackend,
  type TestBackend,
  type TestBackendOptions,
} from './testBackend';

/** One backend per `describe` block or file. It is usable from `beforeAll` on. */
export function setUpTestBackend(options?: TestBackendOptions): TestBackend {
  const backend = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend(options));
  });
  afterEach(() => backend.clock.reset());
  afterAll(() => backend.stop());
  return backend;
}
