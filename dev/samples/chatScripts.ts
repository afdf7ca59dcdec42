import type { AdKind } from '@sikka/contract/adFields';
import { DAY, HOUR, MINUTE } from '@sikka/contract/time';

export type Line =
  | string
  | { lat: number; lng: number }
  | { fileName: string; contents: string }
  /** One of the ad's own photos, by its position. */
  | { adPhoto: number };

export interface Script {
  /** Mailbox names at sikka.example. */
  buyer: string;
  seller: string;
  kind: AdKind;
  age: number;
  lines: ['buyer' | 'seller', Line][];
  /** How many of the last lines have yet to be read. */
  unread?: number;
}

const SERVICE_RECORD = `Service record
10,000 km  Oil and filter
20,000 km  Oil, filters, tyre rotation
40,000 km  Major service, brake fluid, front pads
`;

/** Oldest first, the order in which they happened. */
export const scripts: Script[] = [
  {
    buyer: 'buyer',
    seller: 'seller',
    kind: 'car',
    age: 4 * DAY,
    lines: [
      ['buyer', 'Hello, has the car had any accidents?'],
      ['seller', 'هلا، السيارة صبغ وكالة وبدون حوادث. الفحص متاح في أي وقت.'],
      ['buyer', 'Thank you. I will be in Abu Dhabi at the weekend.'],
    ],
  },
  {
    buyer: 'buyer',
    seller: 'ghaf',
    kind: 'plate',
    age: DAY,
    unread: 1,
    lines: [
      ['buyer', 'Is it ready to transfer?'],
      [
        'seller',
        'Yes, and another buyer is asking. Send a deposit of 2,000 and I will keep it for you.',
      ],
    ],
  },
  {
    buyer: 'khalid',
    seller: 'seller',
    kind: 'car',
    age: 9 * HOUR,
    unread: 1,
    lines: [
      ['buyer', 'السلام عليكم، كم آخر سعر؟'],
      ['seller', 'وعليكم السلام. أنزل لك ألفين بعد المعاينة.'],
      ['buyer', 'تمام، أمر عليك باكر العصر إن شاء الله.'],
    ],
  },
  {
    buyer: 'james',
    seller: 'trader',
    kind: 'plate',
    age: 3 * HOUR,
    unread: 1,
    lines: [
      ['buyer', 'What is your best price?'],
      ['seller', 'We can take 5% off if you transfer it this week.'],
      ['buyer', "Agreed. Can I bring a manager's cheque on Saturday evening?"],
    ],
  },
  {
    buyer: 'buyer',
    seller: 'trader',
    kind: 'car',
    age: 50 * MINUTE,
    unread: 2,
    lines: [
      ['buyer', 'Is it still available?'],
      ['seller', 'Yes. Here is the service record.'],
      ['seller', { fileName: 'service-record.txt', contents: SERVICE_RECORD }],
      ['seller', { adPhoto: 1 }],
      ['buyer', 'Looks good. I can come at 5 today.'],
      ['seller', { lat: 25.1721, lng: 55.3725 }],
      ['seller', 'See you then. Ask for Omar at the front desk.'],
    ],
  },
  {
    buyer: 'priya',
    seller: 'trader',
    kind: 'car',
    age: 10 * MINUTE,
    unread: 1,
    lines: [['buyer', 'Is it still available?']],
  },
];
