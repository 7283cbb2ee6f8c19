import type { TestLogin } from '../controlProtocol';
import { generateCourts } from '../directory/generateCourts';

function getCourtSafeId(courtName: string): string {
  const court = generateCourts().find(({ name }) => name === courtName);
  if (!court) {
    throw new Error(`The sample directory has no court with name=${courtName}`);
  }
  return court.safeId;
}

const COURT_NAME = 'Landgericht München I';

export const TEST_LOGINS = {
  lawyer: {
    safeId: 'DE.BRAK.7c1e52a4-93d0-4b6f-8a21-5f0c3e9d7b14.a1b2',
    name: 'Dr. Jana Beispiel',
    description: 'Personal mailbox',
    certificatePin: 'jana',
  },
  firm: {
    safeId: 'DE.BRAK.2f8b60d7-41ac-4e93-b5c8-0d7a91e46f32.c3d4',
    name: 'Beispiel & Partner mbB',
    description: 'Her firm',
    certificatePin: 'kanzlei',
  },
  colleague: {
    safeId: 'DE.BRAK.e94d17b0-6c25-4a8e-9f73-b82c50a1d6e9.e5f6',
    name: 'Markus Muster',
    description: 'Opposing counsel',
    certificatePin: 'markus',
  },
  court: {
    safeId: getCourtSafeId(COURT_NAME),
    name: COURT_NAME,
    description: 'Court',
    certificatePin: 'gericht',
  },
} satisfies Record<string, TestLogin>;

export type LoginRole = keyof typeof TEST_LOGINS;
