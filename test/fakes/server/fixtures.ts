import type { DirectoryEntry } from '@siegelpost/contract';

export type MailboxFixture = Pick<DirectoryEntry, 'safeId' | 'name' | 'kind'> &
  Partial<Pick<DirectoryEntry, 'firm' | 'street' | 'postcode' | 'city'>> & {
    ownerName?: string;
  };

export const LAWYER: MailboxFixture = {
  safeId: 'DE.BRAK.test-lawyer',
  name: 'Dr. Anna Berger',
  kind: 'lawyer',
  firm: 'Berger & Kollegen',
  street: 'Kantstraße 12',
  postcode: '10623',
  city: 'Berlin',
};

export const FIRM: MailboxFixture = {
  safeId: 'DE.BRAK.test-firm',
  name: 'Berger & Kollegen',
  ownerName: 'Dr. Anna Berger',
  kind: 'firm',
  street: 'Kantstraße 12',
  postcode: '10623',
  city: 'Berlin',
};

export const COLLEAGUE: MailboxFixture = {
  safeId: 'DE.BRAK.test-colleague',
  name: 'Jonas Weidner',
  kind: 'lawyer',
  firm: 'Kanzlei Weidner',
  street: 'Neuer Wall 40',
  postcode: '20354',
  city: 'Hamburg',
};

export const COURT: MailboxFixture = {
  safeId: 'DE.Justiz.test-court',
  name: 'Landgericht Köln',
  kind: 'court',
  street: 'Luxemburger Straße 101',
  postcode: '50939',
  city: 'Köln',
};
