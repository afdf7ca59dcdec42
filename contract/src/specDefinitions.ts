import { z } from 'zod';
import { equipmentKeys } from './equipment';
import { clearable, engineL } from './fields';
import { defineChoice, defineInteger, type SpecDefinition } from './specTypes';

const equipmentList = z.array(z.enum(equipmentKeys, 'notAChoice'));

/**
 * A car's specs, in display order. The request and reply schemas, the sell form, the ad's details,
 * the compare rows and the stock columns derive from this. A new entry needs a column in `ads`.
 */
export const specDefinitions = {
  bodyType: {
    ...defineChoice('bodyType'),
    label: { en: 'Body', ar: 'نوع الهيكل' },
    headings: { en: 'Body, body style', ar: 'نوع الهيكل, الهيكل, الشكل' },
    group: 'basic',
    isRequired: true,
    isOnCard: true,
  },
  fuel: {
    ...defineChoice('fuel'),
    label: { en: 'Fuel', ar: 'الوقود' },
    headings: { en: 'Fuel, fuel type', ar: 'الوقود, وقود, نوع الوقود' },
    group: 'basic',
    isRequired: true,
    isOnCard: true,
  },
  transmission: {
    ...defineChoice('transmission'),
    label: { en: 'Transmission', ar: 'ناقل الحركة' },
    headings: {
      en: 'Transmission, transmission type, trans, gearbox, gear',
      ar: 'ناقل الحركة, القير, قير, الجير, جير',
    },
    group: 'basic',
    isRequired: true,
    isOnCard: true,
  },
  engineL: {
    type: 'number',
    inputSchema: clearable(engineL),
    replySchema: z.number().nullable().default(null),
    label: { en: 'Engine', ar: 'المحرك' },
    headings: {
      en: 'Engine (L), engine, engine size, engine capacity, engine (cc), cc',
      ar: 'المحرك (لتر), المحرك, سعة المحرك, حجم المحرك, المكينة',
    },
    group: 'basic',
    needsEngine: true,
    unit: { en: 'L', ar: 'لتر' },
    decimals: 1,
  },
  color: {
    ...defineChoice('color'),
    label: { en: 'Colour', ar: 'اللون' },
    headings: {
      en: 'Colour, exterior colour, exterior color, ext colour, ext color',
      ar: 'اللون, لون, اللون الخارجي',
    },
    group: 'basic',
    isRequired: true,
  },
  cylinders: {
    ...defineInteger({ min: 1, max: 16, errorCode: 'cylindersRange' }),
    label: { en: 'Cylinders', ar: 'الأسطوانات' },
    headings: {
      en: 'Cylinders, cylinder, cyl, no of cylinders, number of cylinders',
      ar: 'الأسطوانات, عدد الأسطوانات, سلندر, السلندرات',
    },
    group: 'catalogue',
    needsEngine: true,
  },
  powerHp: {
    ...defineInteger({ min: 10, max: 2500, errorCode: 'powerRange' }),
    label: { en: 'Power', ar: 'القوة' },
    headings: {
      en: 'Power (hp), power, horsepower, hp, bhp',
      ar: 'القوة (حصان), القوة, القوة الحصانية, قوة المحرك, حصان',
    },
    group: 'catalogue',
    unit: { en: 'hp', ar: 'حصان' },
    isHigherBetter: true,
  },
  seats: {
    ...defineInteger({ min: 1, max: 70, errorCode: 'seatsRange' }),
    label: { en: 'Seats', ar: 'المقاعد' },
    headings: {
      en: 'Seats, seating capacity, no of seats, number of seats',
      ar: 'المقاعد, عدد المقاعد, عدد الركاب',
    },
    group: 'catalogue',
  },
  drive: {
    ...defineChoice('drive'),
    label: { en: 'Drive', ar: 'نظام الدفع' },
    headings: { en: 'Drive, drive type, drivetrain', ar: 'نظام الدفع, الدفع, نوع الدفع' },
    group: 'catalogue',
  },
  equipment: {
    type: 'equipment',
    // Sorted and deduplicated, so that equal sets compare as equal.
    inputSchema: equipmentList
      .overwrite(keys => equipmentKeys.filter(key => keys.includes(key)))
      .nullable(),
    replySchema: equipmentList.default([]),
    label: { en: 'Equipment', ar: 'التجهيزات' },
    group: 'catalogue',
  },
  regionalSpecs: {
    ...defineChoice('regionalSpecs'),
    label: { en: 'Regional specs', ar: 'المواصفات الإقليمية' },
    headings: {
      en: 'Regional specs, regional spec, specs, spec',
      ar: 'المواصفات الإقليمية, المواصفات, مواصفات, الوارد',
    },
    group: 'history',
    isOnCard: true,
  },
  accidentHistory: {
    ...defineChoice('accidentHistory'),
    label: { en: 'Accident history', ar: 'سجل الحوادث' },
    headings: { en: 'Accident history, accidents, accident', ar: 'سجل الحوادث, الحوادث' },
    group: 'history',
  },
  serviceHistory: {
    ...defineChoice('serviceHistory'),
    label: { en: 'Service history', ar: 'سجل الصيانة' },
    headings: { en: 'Service history, service', ar: 'سجل الصيانة, الصيانة' },
    group: 'history',
  },
  warranty: {
    ...defineChoice('warranty'),
    label: { en: 'Warranty', ar: 'الضمان' },
    headings: { en: 'Warranty, under warranty', ar: 'الضمان, ضمان' },
    group: 'history',
  },
} satisfies Record<string, SpecDefinition>;
