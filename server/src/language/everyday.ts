import { topicWords } from './choiceSpellings';
import { phraseList } from './phrasebook';
import { equipmentTerms } from './tradeTerms';

/** Words that say nothing about which ads are wanted. */
export const fillers = phraseList(
  ...topicWords,
  '?, ؟, *, <, >, +, %, a, an, the, and, or, vs, in, at, on, of, to, for, from, by, with, is, has',
  'i, me, my, im, i am, any, only, please, that, want, wanted, need, looking, find, show, search, buy',
  'sale, sell, selling, available, used, second hand, pre-owned, cheap, cheapest, best, near, nearby',
  'car, cars, vehicle, vehicles, model, models, year, price, low price, budget, AED, UAE, emirates',
  'under, below, above, over, between, around, less than, more than, up to',
  'latest, nice, good, affordable, but, also, either, it, its, be, are, have, having, should, must',
  'can, could, would, like, prefer, preferably, preferred, get, give, which, what, you, we, some, pls',
  'something, anything, everything, all, anywhere, ok, okay, fine, very, just, still, plz, hi',
  'engine, fuel, body, type, brand, brands, make, makes, made, area, located, location, exterior',
  'new or used, used or new, new and used, imports, ads, listings, sort, sorted, cash, seller, sellers, thanks, industrial area',
  'و, ب, ل, ال, او, في, من, مع, على, الى, عن, فيه, فيها, عليه, عليها, فقط, بس, لو سمحت, يكون, تكون',
  'ابي, ابا, ابغى, ابغي, ابغا, اريد, بغيت, ادور, ابحث, محتاج, مطلوب, بيع, شراء, مستعمل, مستعملة',
  'سيارة, سيارات, موتر, مواتر, موديل, موديلات, سنة, سعر, اسعار, كم, بكم, درهم, رخيص, رخيصة, ارخص, الامارات',
  'تحت, فوق, بين, حدود, اقل من, اكثر من',
  'ولا, اي, شي, كل, انا, لي, عندي, عندكم, حد, عنده, ودي, اشتري, احتاج, ممكن, لازم, يفضل, لكن, جدا, وايد',
  'مكينة, ماكينة, محرك, ماركة, ماركات, نوع, نظام, لونه, لونها, مدينة, منطقة, امارة, كاش, مباشرة, بدي, عايز',
  'جديد او مستعمل, جديدة او مستعملة, مستعمل او جديد',
);

/** Wishes that no filter can express, and that as keywords would hide most of the right cars. */
export const vagueConditions = phraseList(
  'reliable, luxury, luxurious, comfortable, spacious, fast, fastest, powerful, safe, clean, neat',
  'economical, economic, fuel efficient, fuel economy, good on fuel, low consumption, good mileage',
  'big, large, small, compact, mid size, full size, first car, well maintained, cheap to maintain',
  'good condition, great condition, excellent condition, perfect condition, mint condition',
  'new condition, brand new condition, showroom condition, agency condition, like new, as new',
  'like brand new, as good as new, almost new, nearly new, same as new, low maintenance, near me',
  'for my wife, for my son, for my daughter, for ladies, for a student, for students, daily use',
  'نظيف, نظيفة, ممتاز, ممتازة, حالة ممتازة, حالة جيدة, حالة الوكالة, حالة وكالة, قمة النظافة',
  'اقتصادي, اقتصادية, موفر, موفرة, صرفية قليلة, فخم, فخمة, فاخرة, قوي, قوية, سريع, سريعة, مريحة',
  'واسعة, كبير, كبيرة, صغير, صغيرة, شبه جديد, شبه جديدة, كالجديد, كالجديدة, مثل الجديد, بابين',
  'للبنات, لزوجتي, للدوام, للجامعة',
);

export const denials = phraseList(
  'no, not, not a, not an, non, never, without, except, excluding, zero, 0, free of, free from',
  "don't, doesn't, didn't, hasn't, haven't, isn't, wasn't, shouldn't, w/o, nil, nor, avoid, exclude",
  'do not, does not, neither, nothing, other than, apart from',
  'بدون, دون, بلا, غير, من غير, لا, ولا, ما, وما, مب, مو, مش, ليس, لم, ما عدا, عدا, الا, باستثناء, موب, مهب, خالي, خالية',
  'مافي, مافيه, مافيها, ماعليه, ماعليها, مابي, مابا, ماابي, ماابا, مااريد',
);

export const equipmentNames = equipmentTerms.flatMap(term => term.spellings);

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
  'flood damage, water damage, android auto, call us, contact us, euro 4, euro 5, euro 6, gran coupe, grand coupe, electric seats, showroom condition, low mileage, long range, range',
  'cc, gt, gl, ex, sl, vx, txl, xe, yes, none, clean, owner, sport, sports, cooler, center, centre',
  'ون, اير, باور, نيو, داون, ويل, سيل, جاك, ماستر, ترافيك, باسبورت, كروز كنترول, رقم واحد, رقم 1',
  'مان, وي, ساب, فري, الترا, سفن, دريم, كورنيش, كورونا',
  'نعم, لا يوجد, كامل, جزئي, عادي, مالك, ملكية, وكالة, سوبر, سبورت, فايبر',
);

/** Whether a word or phrase is plain language, which alone never names a car or a choice. */
export const isEveryday = (key: string) => [fillers, denials, adTalk].some(list => list.has(key));
