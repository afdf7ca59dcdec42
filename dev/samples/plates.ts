import type { PlateFields } from '@sikka/contract/adFields';
import { choicesOf, type Choice } from '@sikka/contract/vocabulary';
import { seeded } from './random';

/** Each plate is written code-number=price, with the price in thousands of dirhams. */
const onSale: Record<Choice<'emirate'>, string> = {
  dubai: `
    V-48=3900 O-90=5200 Z-786=1100 M-911=890 K-505=520 S-234=480 J-418=265 T-600=740
    AA-971=1350 Q-7777=1650 L-5000=420 N-1221=118 P-1971=135 H-8080=145 U-2233=88
    W-4567=160 I-6391=19.5 X-3555=62 BB-2020=310 R-12321=42 Y-55555=1280 D-70000=235
    E-54321=190 G-89898=58 F-11222=64 B-51115=47 C-40786=9.5 S-63063=12 V-28417=3.2
    CC-31000=36 T-90991=7.8 W-57057=8.5 K-36194=2.8 M-72846=3.5 P-49273=2.5
    J-81536=3 N-17482=4.2 L-45654=31 Q-23232=44 H-77744=52 U-64000=33
    Z-19991=57 R-30000=260 K-80000=215 N-11114=175 G-99992=150
    T-22227=140 O-60000=225`,
  abuDhabi: `
    5-66=4600 12-37=1850 17-777=1150 50-121=540 6-350=235 14-789=310 1-2000=480
    11-9009=76 4-1188=54 16-7272=49 9-5316=14 50-1971=390 13-44444=560 15-12345=430
    8-20002=46 18-66600=24 10-35353=21 20-81118=16.5 7-64209=2.4 21-47000=11`,
  sharjah: `
    3-25=980 1-343=190 2-888=560 3-5000=68 -4114=34 4-1212=41 1-7700=27 2-9264=6.5
    3-33333=245 -23456=52 4-60006=13.5 2-17771=7.2`,
  ajman: 'H-9=3400 B-44=690 A-700=135 C-616=58 D-3030=17 E-9990=12.5 K-22255=5.4 F-48213=1.6',
  ummAlQuwain: 'X-7=2600 B-31=240 A-555=165 M-987=46 C-4400=8.8 E-10101=14',
  rasAlKhaimah: 'Y-4=3900 K-80=520 A-212=72 V-1111=230 N-6789=29 S-50000=38 M-72727=8.2',
  fujairah: 'K-6=2900 A-22=580 C-300=98 M-8558=11 R-1990=9.6 T-99911=4.8',
};

const plates = choicesOf('emirate').flatMap(emirate =>
  onSale[emirate]
    .trim()
    .split(/\s+/)
    .map(plate => {
      const [code, number, thousands] = plate.split(/[-=]/);
      return {
        emirate,
        code,
        number,
        priceAed: Math.round(Number(thousands) * 1000),
      } satisfies Partial<PlateFields>;
    }),
);

const otherPlates = [
  { emirate: 'dubai', plateType: 'motorcycle', code: '2', number: '1199', priceAed: 14_500 },
  { emirate: 'dubai', plateType: 'motorcycle', code: '9', number: '46', priceAed: 185_000 },
  { emirate: 'abuDhabi', plateType: 'motorcycle', code: '1', number: '883', priceAed: 21_000 },
  { emirate: 'dubai', plateType: 'classic', code: '', number: '1967', priceAed: 38_000 },
  { emirate: 'sharjah', plateType: 'classic', code: '', number: '356', priceAed: 26_000 },
  { emirate: 'dubai', code: 'R', hideCode: true, number: '570', priceAed: 410_000 },
  { emirate: 'abuDhabi', code: '11', hideCode: true, number: '6363', priceAed: 88_000 },
] satisfies Partial<PlateFields>[];

/** The numbers of the newest ads, which fill the home screen. */
const SHOP_WINDOW = ['12321', '777', '5000', '786', '44', '6789', '555', '8558'];

/** Newest first. */
export function samplePlates() {
  const newest = SHOP_WINDOW.flatMap(number => plates.filter(plate => plate.number === number));
  return [...new Set([...newest, ...seeded('plates').shuffled(plates), ...otherPlates])].map(
    fields => ({
      fields,
    }),
  );
}
