import {
  challengeSchema,
  type Proof,
  type Session,
  sessionSchema,
  transferContentSchema,
} from '@siegelpost/contract';

import type { HttpClient } from './httpClient';

export type CreateProof = (challenge: string) => Promise<Proof>;

export async function createSession(
  http: HttpClient,
  safeId: string,
  createProof: CreateProof,
): Promise<Session> {
  const { challenge } = await http.fetchJson(
    { method: 'POST', path: '/session/challenge', body: { safeId } },
    challengeSchema,
  );
  const proof = await createProof(challenge);
  return http.fetchJson(
    { method: 'POST', path: '/session', body: { safeId, proof } },
    sessionSchema,
  );
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export async function deleteSession(
  http: HttpClient,
  token: string,
): Promise<void> {
  await http.sendRequest({
    method: 'DELETE',
    path: '/session',
    headers: getAuthorizationHeaders(token),
  });
}

/** Resolves with the base64 ciphertext. The backend returns it only once. */
export async function fetchTransfer(
  http: HttpClient,
  transferId: string,
): Promise<string> {
  const { ciphertext } = await http.fetchJson(
    { method: 'GET', path: `/transfers/${encodeURIComponent(transferId)}` },
    transferContentSchema,
  );
  return ciphertext;
}
