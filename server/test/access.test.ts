import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance } from 'fastify';

import { sendRequest } from '../../dev/client/sendRequest';
import type { TestMailbox } from '../../dev/client/testMailbox';
import { revokeCertificate } from '../src/certificates/certificates';
import { MINUTE_MS } from '../src/durations';
import { expectError } from './support/expectError';
import {
  AUTHENTICATED_ROUTES,
  createResources,
  getMethod,
  type Resources,
  type RouteCase,
} from './support/routeTable';
import { setUpTestBackend } from './support/setUpTestBackend';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /session/challenge',
  'POST /session',
  'POST /transfers',
  'GET /transfers/:id',
  'GET /transfer',
];

const registeredRoutes = new Set<string>();

function recordRoutes(message: unknown) {
  const { fastify } = message as { fastify: FastifyInstance };
  fastify.addHook('onRoute', ({ method, url }) => {
    const isStaticFile = url.startsWith('/transfer/');
    if (!isStaticFile) {
      registeredRoutes.add(`${String(method)} ${url}`);
    }
  });
}

beforeAll(() => subscribe('fastify.initialization', recordRoutes));
afterAll(() => void unsubscribe('fastify.initialization', recordRoutes));

const backend = setUpTestBackend();
let owner: TestMailbox;
let ownerResources: Resources;
let otherMailbox: TestMailbox;
let revoked: TestMailbox;
let revokedResources: Resources;

beforeAll(async () => {
  owner = await backend.createMailbox();
  ownerResources = await createResources(owner);
  otherMailbox = await backend.createMailbox();
  revoked = await backend.createMailbox();
  revokedResources = await createResources(revoked);
  await revokeCertificate(backend.context, revoked.credentials.fingerprint);
});

function callRoute(
  mailbox: TestMailbox,
  route: RouteCase,
  resources: Resources,
) {
  const { path, body } = route.createRequest(resources);
  return mailbox.request(getMethod(route), path, { body });
}

test('every registered route is in the table or declared public', () => {
  const tableRoutes = AUTHENTICATED_ROUTES.map(({ route }) => route);

  expect(registeredRoutes).toEqual(new Set([...PUBLIC_ROUTES, ...tableRoutes]));
});

describe.each(AUTHENTICATED_ROUTES)('$route', route => {
  test('succeeds for the owner', async () => {
    const mailbox = await backend.createMailbox();

    const response = await callRoute(
      mailbox,
      route,
      await createResources(mailbox),
    );

    expect([200, 204]).toContain(response.status);
    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('refuses a request without a token', async () => {
    const { path, body } = route.createRequest(ownerResources);

    const response = await sendRequest(getMethod(route), backend.url + path, {
      body,
    });

    expectError(response, 'unauthorized');
  });

  test('refuses an expired token', async () => {
    backend.clock.advance(30 * MINUTE_MS);

    expectError(await callRoute(owner, route, ownerResources), 'unauthorized');
  });

  test('refuses the session of a revoked certificate', async () => {
    const response = await callRoute(revoked, route, revokedResources);

    expectError(response, 'certificate_revoked');
  });
});

test.each(AUTHENTICATED_ROUTES.filter(route => route.foreignError))(
  "$route refuses another mailbox's id",
  async route => {
    const response = await callRoute(otherMailbox, route, ownerResources);

    expectError(response, route.foreignError!);
  },
);

test("a message cannot be moved into another mailbox's folder", async () => {
  const { id } = await otherMailbox.sendMessage([otherMailbox]);

  const response = await otherMailbox.request('POST', `/messages/${id}/move`, {
    body: { folderId: ownerResources.inboxId },
  });

  expectError(response, 'folder_missing');
});
