import axios from 'axios';

import {
  CONTROL_PATH,
  type TestLogin,
  type TransferCodeRequest,
} from '../controlProtocol';

const http = axios.create({ baseURL: CONTROL_PATH });

export async function fetchTestLogins(): Promise<TestLogin[]> {
  return (await http.get<TestLogin[]>('/logins')).data;
}

/** Resolves with the text of a QR code. */
export async function requestTransferCode(
  request: TransferCodeRequest,
): Promise<string> {
  return (await http.post<{ text: string }>('/codes', request)).data.text;
}

export async function requestCourtMail(): Promise<void> {
  await http.post('/court-mail', {});
}

export async function resetBackendData(): Promise<void> {
  await http.delete('/data');
}
