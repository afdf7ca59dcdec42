import type { AdKind } from '@sikka/contract/adFields';
import { DAY } from '@sikka/contract/time';
import type { Choice, Language } from '@sikka/contract/vocabulary';
import { logins } from './logins';
import { seeded } from './random';
import type { SampleServer } from './types';

interface Person {
  email: string;
  displayName: string;
  sellerType: Choice<'sellerType'>;
  phone?: string;
}

export interface Seller extends Person {
  city: Choice<'city'>;
  writesIn: Language;
  /** The seller's part of each market, relative to the others'. */
  shares: Partial<Record<AdKind, number>>;
}

const person = (sellerType: Person['sellerType']) => (mailbox: string, displayName: string) => ({
  email: `${mailbox}@sikka.example`,
  displayName,
  sellerType,
});
const trader = person('trader');
const owner = person('private');

export const sellers: Seller[] = [
  {
    ...logins.trader,
    phone: '+971500000101',
    city: 'dubai',
    writesIn: 'en',
    shares: { car: 10, plate: 2 },
  },
  {
    ...logins.seller,
    phone: '+971500000102',
    city: 'abuDhabi',
    writesIn: 'ar',
    shares: { car: 2, plate: 1 },
  },
  {
    ...trader('creekside', 'Creekside Cars'),
    phone: '+971500000103',
    city: 'dubai',
    writesIn: 'en',
    shares: { car: 10 },
  },
  {
    ...trader('mangrove', 'Mangrove Auto Gallery'),
    phone: '+971500000104',
    city: 'abuDhabi',
    writesIn: 'en',
    shares: { car: 9 },
  },
  { ...trader('dhow', 'Blue Dhow Used Cars'), city: 'ajman', writesIn: 'en', shares: { car: 6 } },
  {
    ...trader('barjeel', 'معرض البراجيل للسيارات'),
    phone: '+971500000105',
    city: 'sharjah',
    writesIn: 'ar',
    shares: { car: 9 },
  },
  {
    ...trader('ghaf', 'Ghaf Numbers'),
    phone: '+971500000106',
    city: 'dubai',
    writesIn: 'en',
    shares: { plate: 9 },
  },
  {
    ...trader('nawadir', 'نوادر الأرقام'),
    phone: '+971500000107',
    city: 'abuDhabi',
    writesIn: 'ar',
    shares: { plate: 5 },
  },
  {
    ...owner('khalid', 'خالد الكعبي'),
    city: 'alAin',
    writesIn: 'ar',
    shares: { car: 1, plate: 1 },
  },
  {
    ...owner('aisha', 'عائشة الشحي'),
    city: 'rasAlKhaimah',
    writesIn: 'ar',
    shares: { car: 1, plate: 1 },
  },
  { ...owner('priya', 'Priya Nair'), city: 'dubai', writesIn: 'en', shares: { car: 1 } },
  {
    ...owner('imran', 'Imran Qureshi'),
    phone: '+971500000108',
    city: 'ummAlQuwain',
    writesIn: 'en',
    shares: { car: 1, plate: 1 },
  },
  { ...owner('james', 'James Whitfield'), city: 'dubai', writesIn: 'en', shares: { car: 1 } },
  { ...owner('marco', 'Marco Dela Cruz'), city: 'fujairah', writesIn: 'en', shares: { car: 1 } },
];

export function signUpPeople({ users, backdate }: SampleServer) {
  const random = seeded('people');
  const people: Person[] = [...sellers, logins.buyer, logins.moderator];
  return people.map(({ email, displayName, sellerType, phone = null }) => {
    backdate(random.between(90, 1200) * DAY);
    return users.update(users.findOrCreate(email).id, {
      displayName,
      sellerType,
      phone,
      acceptTerms: true,
    });
  });
}
