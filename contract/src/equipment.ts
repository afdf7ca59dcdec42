import type { Language, Localised } from './vocabulary';

/** The equipment that tells one Gulf trim from the next, in the order that screens list it. */
export const equipment = {
  fourWheelDrive: { en: 'Four-wheel drive', ar: 'دفع رباعي' },
  lowRange: { en: 'Low-range gearing', ar: 'دبل ثقيل' },
  diffLock: { en: 'Differential lock', ar: 'قفل الدفرنس' },
  crawlControl: { en: 'Crawl control', ar: 'نظام الزحف' },
  winch: { en: 'Winch', ar: 'ونش' },
  adaptiveSuspension: { en: 'Adaptive suspension', ar: 'تعليق متكيف' },
  heightControl: { en: 'Adjustable ride height', ar: 'تحكم في ارتفاع السيارة' },
  alloyWheels: { en: 'Alloy wheels', ar: 'رنجات ألمنيوم' },
  ledHeadlights: { en: 'LED headlights', ar: 'مصابيح أمامية LED' },
  sunroof: { en: 'Sunroof', ar: 'فتحة سقف' },
  panoramicRoof: { en: 'Panoramic roof', ar: 'سقف بانورامي' },
  powerTailgate: { en: 'Power tailgate', ar: 'باب خلفي كهربائي' },
  softCloseDoors: { en: 'Soft-close doors', ar: 'أبواب شفط' },
  keylessStart: { en: 'Keyless start', ar: 'تشغيل بصمة' },
  remoteStart: { en: 'Remote start', ar: 'تشغيل عن بعد' },
  leatherSeats: { en: 'Leather seats', ar: 'مقاعد جلد' },
  powerSeats: { en: 'Power seats', ar: 'مقاعد كهربائية' },
  ventilatedSeats: { en: 'Ventilated seats', ar: 'مقاعد مبردة' },
  massageSeats: { en: 'Massage seats', ar: 'مقاعد مساج' },
  thirdRow: { en: 'Third-row seats', ar: 'صف مقاعد ثالث' },
  climateControl: { en: 'Automatic climate control', ar: 'تكييف أوتوماتيكي' },
  coolBox: { en: 'Cool box', ar: 'ثلاجة' },
  navigation: { en: 'Navigation', ar: 'نظام ملاحة' },
  carPlay: { en: 'Apple CarPlay', ar: 'أبل كاربلاي' },
  wirelessCharging: { en: 'Wireless charging', ar: 'شحن لاسلكي' },
  premiumAudio: { en: 'Premium sound system', ar: 'نظام صوت فاخر' },
  rearScreens: { en: 'Rear-seat screens', ar: 'شاشات خلفية' },
  headUpDisplay: { en: 'Head-up display', ar: 'عرض على الزجاج الأمامي' },
  cruiseControl: { en: 'Cruise control', ar: 'مثبت سرعة' },
  adaptiveCruise: { en: 'Adaptive cruise control', ar: 'مثبت سرعة راداري' },
  laneAssist: { en: 'Lane assist', ar: 'مساعد المسار' },
  blindSpot: { en: 'Blind-spot monitor', ar: 'مراقبة النقطة العمياء' },
  parkingSensors: { en: 'Parking sensors', ar: 'حساسات ركن' },
  rearCamera: { en: 'Rear camera', ar: 'كاميرا خلفية' },
  surroundCamera: { en: '360° camera', ar: 'كاميرا 360 درجة' },
} satisfies Record<string, Localised>;

export type Equipment = keyof typeof equipment;

export const equipmentKeys = Object.keys(equipment) as Equipment[];

export const formatEquipment = (keys: Equipment[], language: Language) =>
  keys.map(key => equipment[key][language]).join(' · ');
