import { licenceEndpoints } from '@sikka/contract/licences';
import { shopEndpoints, type Shop } from '@sikka/contract/shops';
import { DAY, HOUR, isoTime } from '@sikka/contract/time';
import sharp from 'sharp';
import type { UserRow } from '../../server/src/accounts/userRow';
import type { Market, SampleServer } from './types';

const WHOLE_DAY = [{ opens: '09:00', closes: '21:00' }];
const AFTER_PRAYER = [{ opens: '16:00', closes: '22:00' }];
const TWO_SHIFTS = [{ opens: '09:00', closes: '13:00' }, ...AFTER_PRAYER];

const createWeek = (day: typeof WHOLE_DAY) => [day, day, day, day, AFTER_PRAYER, day, day];

const loginShop: Partial<Shop> = {
  description:
    'Family-run since 2009. Every car is inspected before it reaches the floor, and we arrange finance, insurance and registration. Trade-ins welcome.',
  address: 'Showroom 42, Auto Market, Ras Al Khor, Dubai',
  pin: { lat: 25.1744, lng: 55.3712 },
  openingHours: createWeek(WHOLE_DAY),
};

const shopsByMailbox: Record<string, Partial<Shop>> = {
  creekside: {
    description: 'GCC cars with full service history, and a year’s warranty on each.',
    address: 'Street 8, Al Quoz 3, Dubai',
    pin: { lat: 25.1281, lng: 55.2173 },
    openingHours: createWeek(WHOLE_DAY),
  },
  mangrove: {
    address: 'Motor World, Al Shamkha, Abu Dhabi',
    pin: { lat: 24.4139, lng: 54.6903 },
    openingHours: createWeek(TWO_SHIFTS),
  },
  barjeel: {
    description: 'بيع وشراء السيارات المستعملة منذ 1998. نوفّر التمويل والتصدير إلى دول الخليج.',
    address: 'معرض 118، سوق الحراج، الشارقة',
    pin: { lat: 25.3467, lng: 55.4781 },
    openingHours: createWeek(TWO_SHIFTS),
  },
  ghaf: { description: 'Special numbers from all seven emirates, transferred on the same day.' },
};

const LICENCE_SIZE = { width: 900, height: 600 };

function drawLicence(name: string, expiresOn: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">
    <rect width="900" height="600" fill="#fdfbf3" stroke="#9a7b2e" stroke-width="24"/>
    <g font-family="sans-serif" font-size="36" text-anchor="middle">
      <text x="450" y="150" font-size="56">Sample trade licence</text>
      <text x="450" y="290">${name}</text>
      <text x="450" y="370">Used automobile trading</text>
      <text x="450" y="450">Expires ${expiresOn}</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).webp().toBuffer();
}

/** Gives most traders a shop front, three a checked licence, and the moderator one to review. */
export async function loadShops(server: SampleServer, { logins }: Market) {
  const { backdate, call, media, users } = server;
  const findTrader = (mailbox: string) => users.findOrCreate(`${mailbox}@sikka.example`);
  const expiresOn = isoTime(server.now() + 300 * DAY).slice(0, 10);

  async function submitLicence(trader: UserRow) {
    const image = await drawLicence(trader.displayName, expiresOn);
    const { key } = await media.keep(trader.id, 'licence', {
      kind: 'photo',
      contentType: 'image/webp',
      full: image,
      card: image,
      ...LICENCE_SIZE,
    });
    await call(trader, licenceEndpoints.submit, { mediaKey: key });
  }

  await call(logins.trader, shopEndpoints.update, { ...loginShop, showPhone: true });
  for (const [mailbox, shop] of Object.entries(shopsByMailbox)) {
    await call(findTrader(mailbox), shopEndpoints.update, { ...shop, showPhone: true });
  }

  backdate(20 * DAY);
  for (const trader of [logins.trader, findTrader('barjeel'), findTrader('ghaf')]) {
    await submitLicence(trader);
  }
  const { items } = await call(logins.moderator, licenceEndpoints.listPending, {});
  for (const { id, trader } of items) {
    const { displayName } = trader;
    await call(logins.moderator, licenceEndpoints.approve, { id, displayName, expiresOn });
  }

  backdate(5 * HOUR);
  await submitLicence(findTrader('creekside'));
  backdate(0);
}
