import type { MailboxRecord } from '../../server/src/mailboxes/importMailboxes';
import { TEST_LOGINS } from '../backend/testLogins';

const { lawyer, firm, colleague, court } = TEST_LOGINS;

export const LAWYER = lawyer.name;
export const FIRM = firm.name;
export const COLLEAGUE = colleague.name;
export const COURT = court.name;
export const NOTARY = 'Notariat am Probeplatz';
export const LABOUR_COUNSEL = 'Dr. Şebnem Örnek';
export const TENANCY_COUNSEL = 'Éric Exemple';
export const ADMINISTRATOR = 'Prof. Dr. Łucja Przykład-von Vorlagenberg';
export const BUILDING_AUTHORITY = 'Bauaufsichtsamt Musterhausen';

const OFFICE = {
  street: 'Vorlagenstraße 12',
  postcode: '80333',
  city: 'München',
};

/** The invented people and offices of the sample mail. */
export const CORRESPONDENTS: MailboxRecord[] = [
  {
    safeId: lawyer.safeId,
    name: LAWYER,
    kind: 'lawyer',
    firm: FIRM,
    ...OFFICE,
  },
  {
    safeId: firm.safeId,
    name: FIRM,
    kind: 'firm',
    ownerName: LAWYER,
    ...OFFICE,
  },
  {
    safeId: colleague.safeId,
    name: COLLEAGUE,
    kind: 'lawyer',
    firm: 'Muster & Kollegen PartG mbB',
    street: 'Am Probekai 7',
    postcode: '20457',
    city: 'Hamburg',
  },
  {
    safeId: 'DE.BEN.5a30c8e2-17fb-4d69-a4c1-93e6d20b7f58.0a11',
    name: NOTARY,
    kind: 'notary',
    street: 'Probeplatz 3',
    postcode: '80331',
    city: 'München',
  },
  {
    safeId: 'DE.BRAK.b61f04d9-8e37-42ca-9d50-7c2a5e18f3b6.0b22',
    name: LABOUR_COUNSEL,
    kind: 'lawyer',
    firm: 'Örnek Arbeitsrecht',
    street: 'Modellring 41',
    postcode: '50672',
    city: 'Köln',
  },
  {
    safeId: 'DE.BRAK.3d92e7a5-b048-4f1d-86e3-c5f17a4902db.0c33',
    name: TENANCY_COUNSEL,
    kind: 'lawyer',
    street: 'Entwurfsgasse 9',
    postcode: '90762',
    city: 'Fürth',
  },
  {
    safeId: 'DE.BRAK.90c4b3f8-2d6e-47a1-bf09-4e8d61c7a325.0d44',
    name: ADMINISTRATOR,
    kind: 'lawyer',
    firm: 'Przykład Insolvenzverwaltung',
    street: 'Skizzenallee 120',
    postcode: '80802',
    city: 'München',
  },
  {
    safeId: 'DE.Justiz.6e57a1c0-f493-4b28-8c7d-21b09d3e5af4.0e55',
    name: BUILDING_AUTHORITY,
    kind: 'authority',
    street: 'Rathausplatz 1',
    postcode: '82000',
    city: 'Musterhausen',
  },
];
