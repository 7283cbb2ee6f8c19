import { startTestBackend, type TestBackend } from './support/testBackend';

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});

afterAll(() => backend.stop());

test('the content security policy allows only the page’s own origin', async () => {
  const { headers } = await backend.app.inject('/transfer');

  const directives = String(headers['content-security-policy']).split('; ');
  const sources = directives.flatMap(directive =>
    directive.split(' ').slice(1),
  );
  expect(directives).toContain("default-src 'none'");
  expect(new Set(sources)).toEqual(new Set(["'none'", "'self'", "'script'"]));
});

test.each([
  ['/transfer', 'fr', 'en'],
  ['/transfer', 'de-DE,de;q=0.9,en;q=0.8', 'de'],
  ['/transfer', 'de;q=0.5,en-GB', 'en'],
  ['/transfer?language=de', 'en', 'de'],
  ['/transfer?language=%22%3E%3Cb%3E', 'de', 'de'],
])('%s with Accept-Language %s is in %s', async (url, header, language) => {
  const response = await backend.app.inject({
    url,
    headers: { 'accept-language': header },
  });

  expect(response.body).toContain(`<html lang="${language}">`);
});

test('the page’s script is not cached', async () => {
  const response = await backend.app.inject('/transfer/assets/page.js');

  expect(response.statusCode).toBe(200);
  expect(response.headers['cache-control']).toBe('no-store');
});

test('no file outside the asset directory is served', async () => {
  const response = await backend.app.inject('/transfer/assets/..%2Froutes.ts');

  expect(response.statusCode).toBe(404);
});
