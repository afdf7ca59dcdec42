import { equipment } from '@sikka/contract/equipment';
import { topicWords } from './choiceSpellings';
import { phraseList } from './phrasebook';

/** Words that say nothing about which ads are wanted. */
export const fillers = phraseList(
  ...topicWords,
  '?, ؟, *, <, >, +, %, a, an, the, and, or, vs, in, at, on, of, to, for, from, by, with, is, has',
  'i, me, my, im, i am, any, only, please, that, want, wanted, need, looking, find, show, search, buy',
  'sale, sell, selling, available, used, second hand, pre-owned, cheap, cheapest, best, near, nearby',
  'car, cars, vehicle, vehicles, model, models, year, price, low price, budget, AED, UAE, emirates',
  'under, below, above, over, between, around, less than, more than, up to',
  'latest, nice, good, reliable, affordable, good condition, excellent condition, perfect condition',
  'و, ب, ل, ال, او, في, من, مع, على, الى, عن, فيه, فيها, عليه, عليها, فقط, بس, لو سمحت, يكون, تكون',
  'ابي, ابا, ابغى, ابغي, ابغا, اريد, بغيت, ادور, ابحث, محتاج, مطلوب, بيع, شراء, مستعمل, مستعملة',
  'سيارة, سيارات, موتر, مواتر, موديل, موديلات, سنة, سعر, اسعار, كم, بكم, درهم, رخيص, رخيصة, ارخص, الامارات',
  'تحت, فوق, بين, حدود, اقل من, اكثر من',
  'نظيف, نظيفة, ممتاز, ممتازة, حالة ممتازة, حالة جيدة, اقتصادي, اقتصادية',
);

export const denials = phraseList(
  'no, not, not a, not an, non, never, without, except, excluding, zero, 0, free of, free from',
  "don't, doesn't, didn't, hasn't, haven't, isn't, wasn't, shouldn't, w/o, nil, nor, avoid, exclude",
  'بدون, دون, بلا, غير, من غير, لا, ولا, ما, وما, مب, مو, مش, ليس, لم, ما عدا, خالي, خالية',
  'مافي, مافيه, مافيها, ماعليه, ماعليها, مابي, مابا, ماابي, ماابا, مااريد',
);

export const equipmentNames = Object.values(equipment).flatMap(names => Object.values(names));

/** The talk of car ads that is, or nearly is, also the name of a car or of a choice. */
export const adTalk = phraseList(
  'one, air, seat, superb, super, smart key, express, expert, export, master, partner, carry, shine',
  'rich, seal, dawn, symbol, traffic, legend, century, passport, insight, journey, liberty, neon',
  'unit, fit, note, volt, cube, element, freed, escort, gravity, preface, leaf springs, shark fin',
  'man, force, free, daily, ultra, mega, dream, passion, seven, across, view, matrix, mighty, county',
  'plus, aero, cobalt, azure, ocean, alpine, corniche, corona, sel, sec, tc, ds, zx, fh, cj',
  'm sport, m kit, m package, f sport, s line, r line, n line, gt line, r dynamic, twin turbo',
  'all terrain, auto pilot, spark plugs, fuel tank, full tank, double tank, city driven, city car',
  'wireless charger, fast charger, home charger, super charger, turbo charger, charge, charged',
  'electric seats, electric windows, showroom condition, low mileage, long range, range',
  'cc, gt, gl, ex, sl, vx, txl, xe, yes, none, clean, owner, sport, sports, cooler, center, centre',
  'ون, اير, باور, نيو, داون, ويل, سيل, جاك, ماستر, ترافيك, باسبورت, كروز كنترول, رقم واحد, رقم 1',
  'مان, وي, ساب, فري, الترا, سفن, دريم, كورنيش, كورونا',
  'نعم, لا يوجد, كامل, جزئي, عادي, مالك, ماكينة, مكينة, ملكية, وكالة, سوبر, سبورت, فايبر',
);

/** Whether a word or phrase is plain language, which alone never names a car or a choice. */
export const isEveryday = (key: string) => [fillers, denials, adTalk].some(list => list.has(key));
