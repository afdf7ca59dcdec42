import { interpretEndpoints } from '@sikka/contract/interpret';
import { serverForFile } from '../support/server';

const { guest, catalogue } = await serverForFile();

const car = (make, ...models) => ({ makes: [make], models });
const year = (yearFrom, yearTo = yearFrom) => ({ yearFrom, yearTo });
const camry = car('Toyota', 'Camry');
const patrol = car('Nissan', 'Patrol');
const variant = (make, model, ...variants) => ({ ...car(make, model), variants });
const generation = (make, model, name) => ({
  ...car(make, model),
  generations: [catalogue.findModel(make, model).generations.find(each => each.name === name).id],
});

/** Each row holds texts, between bars, that all mean the same filters. */
const reads = (topic, rows) =>
  test.each(
    rows.flatMap(([texts, filters, rest = {}]) => texts.split('|').map(q => [q, filters, rest])),
  )(`${topic}: %s`, async (q, filters, rest) => {
    const search = await guest.call(interpretEndpoints.interpret, { q });
    expect(search).toEqual({ kind: 'car', filters, ignored: [], ...rest });
  });

reads('whole searches', [
  [
    'prado 2019 gcc under 120k',
    { ...car('Toyota', 'Prado'), ...year(2019), regionalSpecs: ['gcc'], priceTo: 120_000 },
  ],
  ['باترول خليجي تحت ٨٠ ألف', { ...patrol, regionalSpecs: ['gcc'], priceTo: 80_000 }],
  ['merc g63 dubai', { ...variant('Mercedes-Benz', 'G-Class', 'G 63'), cities: ['dubai'] }],
  [
    'landcruser less than 100,000 km|land cruiser 100 000 km',
    { ...car('Toyota', 'Land Cruiser'), mileageMax: 100_000 },
  ],
  [
    'camry 2019 aed 50000|camry 50000 aed 2019|Camry2019 - 50k',
    { ...camry, ...year(2019), priceTo: 50_000 },
  ],
  [
    'used Camry cars for sale with Sunroof, V6',
    { ...camry, equipment: ['sunroof'], cylinderCounts: [6] },
  ],
  ['ابغي سيارة كامري للبيع مع فتحة', { ...camry, equipment: ['sunroof'] }],
  ['|???', {}],
]);

reads('names', [
  ['CAMRY|toyoya camri|toyota camy|الكامري|تويوتا كامـــري|كَامري|کامری', camry],
  ['nissan petrol|نيسان بترول|بترول', patrol],
  ['Mazda 3|mazda3|مازدا ٣', car('Mazda', '3')],
  ['Peugeot 2008', car('Peugeot', '2008')],
  ['2008 peugeot 207', { ...car('Peugeot', '207'), ...year(2008) }],
  ['lexus 600k', { makes: ['Lexus'], priceTo: 600_000 }],
  ['lexus is', car('Lexus', 'IS')],
  ['mercedes c270|سي كلاس', car('Mercedes-Benz', 'C-Class')],
  ['land crusier|لاند كروز', car('Toyota', 'Land Cruiser')],
  ['toyota or nissan|تويوتا ونيسان', { makes: ['Toyota', 'Nissan'] }],
  [
    'range rover|رنج روفر',
    car(
      'Land Rover',
      'Range Rover',
      'Range Rover Sport',
      'Range Rover Evoque',
      'Range Rover Velar',
    ),
  ],
  ['range rover vogue', car('Land Rover', 'Range Rover')],
  ['جيب لكزس', { makes: ['Lexus'], bodyTypes: ['suv'] }],
  ['كامري بترول', { ...camry, fuels: ['petrol'] }],
  ['lancer gls', { ...car('Mitsubishi', 'Lancer'), text: 'gls' }],
  ['tesla with charger', { makes: ['Tesla'], text: 'charger' }],
  ['vw gold', { makes: ['Volkswagen'], colors: ['gold'] }],
  ['x2 m35i', { ...car('BMW', 'X2'), text: 'm35i' }],
  ['rs6 avant', { ...car('Audi', 'RS 6'), text: 'avant' }],
  ['2022 model y', { ...car('Tesla', 'Model Y'), ...year(2022) }],
  ['2021 k5', { ...car('Kia', 'K5'), ...year(2021) }],
  ['model s', car('Tesla', 'Model S')],
  ['a 7 seater', { seatCounts: [7] }],
]);

reads('short misspellings', [
  ['hnda accord|accord hnda|onda accord|hondaaccord', car('Honda', 'Accord')],
  ['hnda', { makes: ['Honda'] }],
  ['civc', car('Honda', 'Civic')],
  ['bwm x5', car('BMW', 'X5')],
  ['gcc yukon|yukon gcc', { ...car('GMC', 'Yukon'), regionalSpecs: ['gcc'] }],
]);

reads('variants', [
  [
    'g63|G 63 AMG|mercedes amg g-63|g class 63|مرسيدس جي ٦٣',
    variant('Mercedes-Benz', 'G-Class', 'G 63'),
  ],
  ['mercedes e63', variant('Mercedes-Benz', 'E-Class', 'E 63')],
  ['g63 or g500|g63 g500', variant('Mercedes-Benz', 'G-Class', 'G 63', 'G 500')],
  ['patrol super safari|باترول سوبر سفاري', variant('Nissan', 'Patrol', 'Super Safari')],
  ['فكسار|landcruiser vx-r', variant('Toyota', 'Land Cruiser', 'VXR')],
  ['prado vxr|vxr prado|برادو فكسار', variant('Toyota', 'Prado', 'VXR')],
  ['lexus 570|LX570', variant('Lexus', 'LX', 'LX 570')],
  ['لكزس 600', variant('Lexus', 'LX', 'LX 600')],
  ['is300', variant('Lexus', 'IS', 'IS 300')],
  ['pajero gls', variant('Mitsubishi', 'Pajero', 'GLS')],
  ['x5 m50i', variant('BMW', 'X5', 'M50i')],
  ['patrol le platinum|patrol platinum le', variant('Nissan', 'Patrol', 'LE Platinum')],
  ['patrol 2020 platinum', { ...variant('Nissan', 'Patrol', 'Platinum'), ...year(2020) }],
  ['x5 m sport', { ...car('BMW', 'X5'), text: 'm sport' }],
  ['elantra smart key', { ...car('Hyundai', 'Elantra'), equipment: ['keylessStart'] }],
]);

reads('generations', [
  ['lc300|LC 300|land cruiser 300 series', generation('Toyota', 'Land Cruiser', 'J300')],
  ['patrol y63', generation('Nissan', 'Patrol', 'Y63')],
  ['y62', generation('Nissan', 'Patrol', 'Y62')],
  ['فتك', generation('Nissan', 'Patrol', 'Y61')],
  ['mustang s550', generation('Ford', 'Mustang', 'S550')],
  ['prado 120 to 150k', { ...car('Toyota', 'Prado'), priceFrom: 120_000, priceTo: 150_000 }],
  ['sportage km 50000', { ...car('Kia', 'Sportage'), mileageMax: 50_000 }],
]);

reads('the typed make wins', [
  ['Chrysler C300|c300 chrysler|كرايسلر C300', variant('Chrysler', '300', '300C')],
  ['Geely X7', car('Geely', 'Emgrand X7')],
  ['geely x5', { makes: ['Geely'], text: 'x5' }],
  ['patrol t2', { ...patrol, text: 't2' }],
  ['geely or x5', { makes: ['Geely', 'BMW'], models: ['X5'] }],
]);

reads('trim names in Arabic', [
  ['باترول بلاتينيوم', variant('Nissan', 'Patrol', 'Platinum')],
  ['كامري بلاتينيوم', { ...camry, text: 'Platinum' }],
  [
    'لاند كروزر جي اكس ار فتحة',
    { ...variant('Toyota', 'Land Cruiser', 'GXR'), equipment: ['sunroof'] },
  ],
]);

reads('categories', [
  ['family car|سياره عائليه', { bodyTypes: ['suv', 'van', 'wagon'] }],
  ['low mileage camry|كامري ممشى قليل', { ...camry, mileageMax: 60_000 }],
  ['90k km low mileage|low mileage under 90k km', { mileageMax: 90_000 }],
  ['korean cars|سيارات كورية', { makes: ['Hyundai', 'Kia', 'Genesis', 'SsangYong'] }],
  ['korean specs|سيارة وارد كوريا', { regionalSpecs: ['korean'] }],
]);

reads('conditions with no filter', [
  ['camry in good condition', camry, { ignored: ['good condition'] }],
  ...[
    ...[
      'brand new condition',
      'without sunroof',
      'not too old',
      '3 years',
      'not a taxi',
      'over 100k km',
      '2.5L',
      '4 door',
    ],
    ...['20% down payment', 'under 999999999999', 'نظيفه', 'بحالة ممتازة', 'مب فل ابشن'],
  ].map(phrase => [`camry ${phrase}`, camry, { ignored: [phrase] }]),
  ['toyota but not yaris', { makes: ['Toyota'] }, { ignored: ['not yaris'] }],
  ['50k or 60k', { priceTo: 50_000 }, { ignored: ['60k'] }],
  ['60-120k kms', { mileageMax: 120_000 }, { ignored: ['60'] }],
  ['no accident or flood damage', { accidentHistories: ['none'] }, { ignored: ['flood damage'] }],
]);

const nextYear = String(new Date().getFullYear() + 1);

reads(
  'warranty terms',
  [nextYear, 'till 10/2022', 'until 100,000 km', '3 years'].map(term => [
    `patrol warranty ${term}`,
    { ...patrol, warranties: ['yes'] },
    { ignored: [term] },
  ]),
);

reads('specs', [
  ['nissan patrol v8|باترول ٨ سلندر|باترول في ٨', { ...patrol, cylinderCounts: [8] }],
  ['7+ seats|at least 7 seats|more than 6 seats|family of 7', { seatCounts: [7, 8, 9] }],
  ['over 500 hp|500 hp|hp above 500|قوة ٥٠٠ حصان وفوق', { powerFrom: 500 }],
  [
    '0-100 under 5 seconds|0-100 km/h in 5|under 5s|التسارع إلى 100 خلال 5 ث',
    { accelerationMax: 5 },
  ],
  ['sunroof|sun roof|وفتحتها', { equipment: ['sunroof'] }],
  ['new patrol|patrol 0 km|باترول يديد', { ...patrol, mileageMax: 100 }],
  ['نظام دفع رباعي|4wd', { drives: ['all'] }],
  [
    '300hp AED 1,500/month|من 300 حصان · حتى 1,500 درهم شهريًا',
    { powerFrom: 300, monthlyMax: 1500 },
  ],
  ['حتى 50,000 درهم · سعر جيد', { priceTo: 50_000, priceRatings: ['good'] }],
  ['cayenne coupe', { ...car('Porsche', 'Cayenne'), text: 'coupe' }],
]);

reads('monthly budgets', [
  [
    '1,500 P.M|under 1500 per month|monthly budget 1500 aed|قسط 1500|الف وخمسمية بالشهر',
    { monthlyMax: 1500 },
  ],
  ['2019 monthly 2000|2000 a month 2019', { ...year(2019), monthlyMax: 2000 }],
]);

reads('denials', [
  ['suv not toyota|any suv but toyota', { bodyTypes: ['suv'], excludedMakes: ['Toyota'] }],
  [
    'ما ابا سيارة كورية|no korean cars',
    { excludedMakes: ['Hyundai', 'Kia', 'Genesis', 'SsangYong', 'Daewoo'] },
  ],
  ['مب وارد|no imports', { regionalSpecs: ['gcc'] }],
  ['not diesel not hybrid|no diesel or hybrid', { fuels: ['petrol', 'electric'] }],
  ['بدون دبل|not 4x4', { drives: ['front', 'rear'] }],
  ['كيا ولا هوندا ولا مازدا', { makes: ['Kia', 'Honda', 'Mazda'] }],
]);

reads('sorts', [['cheapest camry|كامري رخيصة', camry, { sort: 'priceAsc' }]]);

reads(
  'plain words',
  [
    ...'glass|vintage|one owner|red interior|new engine|new brakes|0% DP|ref 12200'.split('|'),
    ...'مالك|كربون|رقم واحد|داخل بيج'.split('|'),
  ].map(text => [text, { text }]),
);

reads('prices', [
  [
    '80k|80,000|80.000|80 000|80000/-|AED 80000|eighty thousand|<80k|under 80|80k or less',
    { priceTo: 80_000 },
  ],
  ['٨٠٬٠٠٠|۸۰۰۰۰ درهم|80الف|ثمانين الف|بحدود ٨٠ ألف|اقل من 80000 د.إ', { priceTo: 80_000 }],
  ['1.5m|١٫٥ مليون|مليون ونص', { priceTo: 1_500_000 }],
  ['1.5 lakh|1,50,000|مية وخمسين الف', { priceTo: 150_000 }],
  ['above 5k|5k+|فوق ٥ آلاف', { priceFrom: 5000 }],
  [
    '50-80k|between 50k and 80k|80k to 50k|من 50 الى 80 الف|بين ٥٠ و٨٠ الف',
    { priceFrom: 50_000, priceTo: 80_000 },
  ],
]);

reads('mileage', [
  ['120k km|mileage under 120000|ماشي ١٢٠|ممشى اقل من 120 الف', { mileageMax: 120_000 }],
  [
    'price 70k km under 85432|85432 km under 70k|aed 70k km 85432',
    { priceTo: 70_000, mileageMax: 85_432 },
  ],
  ['50k miles', { mileageMax: 80_467 }],
  ['50k mileage 2019|2019 km 50000', { ...year(2019), mileageMax: 50_000 }],
]);

reads('years', [
  ["2019|'19|2019 model|موديل ١٩", year(2019)],
  ['2015-2018|2015-18|2015 or 2018|من 2015 الى 2018', year(2015, 2018)],
  [
    '2018+|2018 upwards|2018 model and above|2018 or newer|after 2017|2018 وفوق',
    { yearFrom: 2018 },
  ],
  ['2019 and under 80k|2019 model 80k|80k max 2019', { ...year(2019), priceTo: 80_000 }],
  ['2018 and above under 80k', { yearFrom: 2018, priceTo: 80_000 }],
]);

reads('choices', [
  ['SHJ|sharjha|بالشارقة|في الشارجه|kalba', { cities: ['sharjah'] }],
  [
    'US specs manual|وارد امريكا قير عادي',
    { regionalSpecs: ['american'], transmissions: ['manual'] },
  ],
  ['a 4x4|دفع رباعي', { bodyTypes: ['suv'] }],
  ['hilux 4x4', { ...car('Toyota', 'Hilux'), drives: ['all'] }],
  ['في راس الخيمة', { cities: ['rasAlKhaimah'] }],
  ['not diesel|غير ديزل', { fuels: ['petrol', 'hybrid', 'electric'] }],
  ['under warranty|عليها ضمان', { warranties: ['yes'] }],
]);

reads('accidents', [
  [
    'no accidents|accident-free|never been in an accident|0 acidents|accidents: none|no minor accident',
    { accidentHistories: ['none'] },
  ],
  ['بدون حوادث|خالية من الحوادث|ما فيها حوادث|غير مدعومة', { accidentHistories: ['none'] }],
  ['no paint or accidents', { accidentHistories: ['none'], text: 'no paint' }],
  [
    "I don't want accident cars|no cars with accidents|لا اريد حوادث",
    { accidentHistories: ['none'] },
  ],
  ['no major accidents', { accidentHistories: ['none', 'minor'] }],
  ['accident cars|سيارات حوادث', { accidentHistories: ['minor', 'major'] }],
  [
    'minor accident no warranty|no warranty minor accident',
    { accidentHistories: ['minor'], warranties: ['no'] },
  ],
]);
