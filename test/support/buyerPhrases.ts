import { countries } from '../../server/src/interpret/cars/countries';

// Model-written phrases with their expected filters, composed without reading the parser.

const model = (make, name) => ({ makes: [make], models: [name] });
const patrol = model('Nissan', 'Patrol');
const altima = model('Nissan', 'Altima');
const camry = model('Toyota', 'Camry');
const corolla = model('Toyota', 'Corolla');
const prado = model('Toyota', 'Prado');
const landCruiser = model('Toyota', 'Land Cruiser');
const year = value => ({ yearFrom: value, yearTo: value });
const chineseMakes = [...countries.china.makes, ...countries.china.rareMakes];
const suv = { bodyTypes: ['suv'] };
const sedan = { bodyTypes: ['sedan'] };
const gcc = { regionalSpecs: ['gcc'] };
const noAccidents = { accidentHistories: ['none'] };
const dubai = { emirates: ['dubai'] };
const abuDhabi = { emirates: ['abuDhabi'] };

export const carPhrases = [
  ['prado 2019 or newer gcc under 130k', { ...prado, yearFrom: 2019, ...gcc, priceTo: 130000 }],
  ['8 seater under 90k sharjah', { seatCounts: [8], priceTo: 90000, cities: ['sharjah'] }],
  ['seven seater suv with sunroof', { seatCounts: [7], ...suv, equipment: ['sunroof'] }],
  [
    'mustang v8 manual',
    { ...model('Ford', 'Mustang'), cylinderCounts: [8], transmissions: ['manual'] },
  ],
  ['4 cylinder sedan below 35000 aed', { cylinderCounts: [4], ...sedan, priceTo: 35000 }],
  ['v6 or v8 pickup', { cylinderCounts: [6, 8], bodyTypes: ['pickup'] }],
  ['rwd coupe 400hp+', { drives: ['rear'], bodyTypes: ['coupe'], powerFrom: 400 }],
  ['awd electric car less than 150k', { drives: ['all'], fuels: ['electric'], priceTo: 150000 }],
  ['bmw at least 300 horsepower', { makes: ['BMW'], powerFrom: 300 }],
  ['0 to 100 in under 4 sec', { accelerationMax: 4 }],
  [
    'porsche 0-100 below 4.5s max 300k',
    { makes: ['Porsche'], accelerationMax: 4.5, priceTo: 300000 },
  ],
  ['kia sportage 1200 monthly', { ...model('Kia', 'Sportage'), monthlyMax: 1200 }],
  ['emi under 900', { monthlyMax: 900 }],
  ['suv aed 2,500/month with warranty', { ...suv, monthlyMax: 2500, warranties: ['yes'] }],
  ['accord 1.5k pm', { ...model('Honda', 'Accord'), monthlyMax: 1500 }],
  ['honda or camry under 50k', { makes: ['Honda', 'Toyota'], models: ['Camry'], priceTo: 50000 }],
  [
    'patrol or tahoe or yukon',
    { makes: ['Nissan', 'Chevrolet', 'GMC'], models: ['Patrol', 'Tahoe', 'Yukon'] },
  ],
  ['sedan anything but nissan', { ...sedan, excludedMakes: ['Nissan'] }],
  ['suv except kia and hyundai', { ...suv, excludedMakes: ['Kia', 'Hyundai'] }],
  ['electric no tesla', { fuels: ['electric'], excludedMakes: ['Tesla'] }],
  ['non chinese suv under 70k', { excludedMakes: chineseMakes, ...suv, priceTo: 70000 }],
  ['german sedan 2020+', { makes: countries.germany.makes, ...sedan, yearFrom: 2020 }],
  ['charger not imported', { ...model('Dodge', 'Charger'), ...gcc }],
  ['no accidents with warranty lexus', { ...noAccidents, warranties: ['yes'], makes: ['Lexus'] }],
  [
    'corolla without warranty full service history',
    { ...corolla, warranties: ['no'], serviceHistories: ['full'] },
  ],
  [
    'tucson full option 2022',
    { ...model('Hyundai', 'Tucson'), text: 'full option', ...year(2022) },
  ],
  ['single owner pajero', { text: 'single owner', ...model('Mitsubishi', 'Pajero') }],
  ['land cruiser original paint gcc', { ...landCruiser, text: 'original paint', ...gcc }],
  ['audi q7 warranty till 2027', { ...model('Audi', 'Q7'), warranties: ['yes'] }],
  [
    '2021 x5 under warranty until march 2028',
    { ...year(2021), ...model('BMW', 'X5'), warranties: ['yes'] },
  ],
  ['brand new jetour t2', { mileageMax: 100, ...model('Jetour', 'T2') }],
  ['zero km hilux diesel', { mileageMax: 100, ...model('Toyota', 'Hilux'), fuels: ['diesel'] }],
  ['civic with new tyres', { ...model('Honda', 'Civic'), text: 'new tyres' }],
  ['hatchback in motor city', { bodyTypes: ['hatchback'], cities: ['dubai'] }],
  [
    'sunny mussafah under 15k',
    { ...model('Nissan', 'Sunny'), cities: ['abuDhabi'], priceTo: 15000 },
  ],
  ['honda city in mbz city', { ...model('Honda', 'City'), cities: ['abuDhabi'] }],
  ['cars near jlt', { cities: ['dubai'] }],
  ['wrangler 2018 onwards', { ...model('Jeep', 'Wrangler'), yearFrom: 2018 }],
  ['mercedes not older than 2019', { makes: ['Mercedes-Benz'], yearFrom: 2019 }],
  ['cheapest 7 seater', { seatCounts: [7] }, { sort: 'priceAsc' }],
  ['lowest mileage altima', altima, { sort: 'mileageAsc' }],
  ['most expensive ferrari', { makes: ['Ferrari'] }, { sort: 'priceDesc' }],
  [
    'rav4 hybrid 360 camera leather seats',
    {
      ...model('Toyota', 'RAV4'),
      fuels: ['hybrid'],
      equipment: ['surroundCamera', 'leatherSeats'],
    },
  ],
  [
    'panoramic roof apple carplay under 60k',
    { equipment: ['panoramicRoof', 'carPlay'], priceTo: 60000 },
  ],
  ['fj cruiser with diff lock', { ...model('Toyota', 'FJ Cruiser'), equipment: ['diffLock'] }],
  [
    'lexus cooled seats adaptive cruise',
    { makes: ['Lexus'], equipment: ['ventilatedSeats', 'adaptiveCruise'] },
  ],
  ['yaris reverse camera', { ...model('Toyota', 'Yaris'), equipment: ['rearCamera'] }],
  ['great deal camry', { priceRatings: ['good'], ...camry }],
  ['patrol below market price', { ...patrol, priceRatings: ['good'] }],
  [
    'looking for a white or silver corolla in ajman',
    { colors: ['white', 'silver'], ...corolla, cities: ['ajman'] },
  ],
  ['i need automatic car budget 25k', { transmissions: ['automatic'], priceTo: 25000 }],
  [
    'explorer between 60 and 90k less than 100,000 km',
    { ...model('Ford', 'Explorer'), priceFrom: 60000, priceTo: 90000, mileageMax: 100000 },
  ],
  [
    'nisan patrol 2016-2019 direct owner',
    { ...patrol, yearFrom: 2016, yearTo: 2019, sellerTypes: ['private'] },
  ],
  ['cayenne no dealers', { ...model('Porsche', 'Cayenne'), sellerTypes: ['private'] }],
  [
    'challenger us spec minor accident ok',
    {
      ...model('Dodge', 'Challenger'),
      regionalSpecs: ['american'],
      accidentHistories: ['none', 'minor'],
    },
  ],
  ['2 seater convertible red', { seatCounts: [2], bodyTypes: ['convertible'], colors: ['red'] }],
  ['v12', { cylinderCounts: [12] }],
  ['camry 6cyl 2018 50k kms', { ...camry, cylinderCounts: [6], ...year(2018), mileageMax: 50000 }],
  [
    '7-seater, GCC, accident-free, max 1800 per month',
    { seatCounts: [7], ...gcc, ...noAccidents, monthlyMax: 1800 },
  ],
  ['golf 200-300 hp', { ...model('Volkswagen', 'Golf'), powerFrom: 200, powerTo: 300 }],
  [
    'front wheel drive hatchback not manual',
    { drives: ['front'], bodyTypes: ['hatchback'], transmissions: ['automatic'] },
  ],
  ['prado without sunroof', prado, { ignored: ['without sunroof'] }],
  [
    'tesla model y under 40000 km abu dhabi',
    { ...model('Tesla', 'Model Y'), mileageMax: 40000, cities: ['abuDhabi'] },
  ],
  [
    'peugeot 3008 2021 fsh',
    { ...model('Peugeot', '3008'), ...year(2021), serviceHistories: ['full'] },
  ],
  [
    'range rover sport no more than 200k',
    { ...model('Land Rover', 'Range Rover Sport'), priceTo: 200000 },
  ],
  ['korean cars under 30k', { makes: countries.korea.makes, priceTo: 30000 }],
  ['lexus japan import', { makes: ['Lexus'], regionalSpecs: ['japanese'] }],
  ['pickup not ford or ram', { bodyTypes: ['pickup'], excludedMakes: ['Ford', 'Ram'] }],
  ['elantra 2017 and older', { ...model('Hyundai', 'Elantra'), yearTo: 2017 }],
  ['mazda cx5 lady driven', { ...model('Mazda', 'CX-5'), text: 'lady driven' }],
  [
    'fortuner 7 seats 4wd al ain',
    { ...model('Toyota', 'Fortuner'), seatCounts: [7], drives: ['all'], cities: ['alAin'] },
  ],
  ['installment 1000 dhs toyota', { monthlyMax: 1000, makes: ['Toyota'] }],
  ['never had an accident maxima', { ...noAccidents, ...model('Nissan', 'Maxima') }],
  ['600 bhp suv under 3.8 seconds', { powerFrom: 600, ...suv, accelerationMax: 3.8 }],

  ['باترول ٨ سلندر خليجي', { ...patrol, cylinderCounts: [8], ...gcc }],
  ['ابا كامري ستة سلندر', { ...camry, cylinderCounts: [6] }],
  ['سيارة ٧ ركاب تحت ٦٠ الف', { seatCounts: [7], priceTo: 60000 }],
  ['سبع مقاعد بدون حوادث في العين', { seatCounts: [7], ...noAccidents, cities: ['alAin'] }],
  ['قسط ١٥٠٠ بالشهر', { monthlyMax: 1500 }],
  ['لكزس قسطها اقل من ٣٠٠٠', { makes: ['Lexus'], monthlyMax: 3000 }],
  ['التيما ٨٠٠ درهم شهريا', { ...altima, monthlyMax: 800 }],
  ['فوق ٤٠٠ حصان دفع خلفي', { powerFrom: 400, drives: ['rear'] }],
  ['تسارع اقل من ٥ ثواني', { accelerationMax: 5 }],
  ['من صفر الى مية في ٤ ثواني', { accelerationMax: 4 }],
  ['لكزس او باترول', { makes: ['Lexus', 'Nissan'], models: ['Patrol'] }],
  ['كامري ولا اكورد', { makes: ['Toyota', 'Honda'], models: ['Camry', 'Accord'] }],
  ['سيدان غير نيسان', { ...sedan, excludedMakes: ['Nissan'] }],
  ['ما ابا صيني', { excludedMakes: chineseMakes }],
  ['بيك اب ما عدا فورد وشفروليه', { bodyTypes: ['pickup'], excludedMakes: ['Ford', 'Chevrolet'] }],
  ['موستنج مب وارد', { ...model('Ford', 'Mustang'), ...gcc }],
  [
    'تشارجر وارد امريكا حادث بسيط',
    { ...model('Dodge', 'Charger'), regionalSpecs: ['american'], accidentHistories: ['minor'] },
  ],
  ['بدون ضمان وبدون حوادث', { warranties: ['no'], ...noAccidents }],
  ['برادو فل اوبشن ٢٠٢٠', { ...prado, text: 'فل اوبشن', ...year(2020) }],
  ['لاندكروزر صبغ وكاله', { ...landCruiser, text: 'صبغ وكاله' }],
  ['كورولا مالك اول الشارقه', { ...corolla, text: 'مالك اول', cities: ['sharjah'] }],
  ['تاهو فتحه وجلد', { ...model('Chevrolet', 'Tahoe'), equipment: ['sunroof', 'leatherSeats'] }],
  [
    'سوناتا بانوراما بصمة',
    { ...model('Hyundai', 'Sonata'), equipment: ['panoramicRoof', 'keylessStart'] },
  ],
  ['باترول فيه ثلاجة ودفلوك', { ...patrol, equipment: ['coolBox', 'diffLock'] }],
  ['يوكن ضمان لين ٢٠٢٨', { ...model('GMC', 'Yukon'), warranties: ['yes'] }],
  ['لاندكروزر جديد', { ...landCruiser, mileageMax: 100 }],
  ['هايلكس اصفار', { ...model('Toyota', 'Hilux'), mileageMax: 100 }],
  ['سيارات في مدينة خليفة', { cities: ['abuDhabi'] }],
  ['ارخص كورولا', corolla, { sort: 'priceAsc' }],
  ['باجيرو الاقل ممشى', model('Mitsubishi', 'Pajero'), { sort: 'mileageAsc' }],
  ['افالون ٢٠١٩ وفوق', { ...model('Toyota', 'Avalon'), yearFrom: 2019 }],
  ['مرسيدس موديل ٢٠٢١ وطالع', { makes: ['Mercedes-Benz'], yearFrom: 2021 }],
  ['ابغى سيارة يابانية بحدود ٤٠ الف', { makes: countries.japan.makes, priceTo: 40000 }],
  [
    'رانجلر قير عادي ممشى اقل من ٨٠ الف',
    { ...model('Jeep', 'Wrangler'), transmissions: ['manual'], mileageMax: 80000 },
  ],
  [
    'سلفرادو دبل من المالك',
    { ...model('Chevrolet', 'Silverado'), drives: ['all'], sellerTypes: ['private'] },
  ],
  [
    'كيا من ٢٠ الى ٣٥ الف عجمان',
    { makes: ['Kia'], priceFrom: 20000, priceTo: 35000, cities: ['ajman'] },
  ],
  [
    'اكورد ما فيها حوادث لون ابيض',
    { ...model('Honda', 'Accord'), ...noAccidents, colors: ['white'] },
  ],
  ['كهربائية مو تسلا', { fuels: ['electric'], excludedMakes: ['Tesla'] }],
  ['كامري بدون فتحة', camry, { ignored: ['بدون فتحة'] }],
  [
    'اربع سلندر اوتوماتيك ما يتعدى ٢٥ الف',
    { cylinderCounts: [4], transmissions: ['automatic'], priceTo: 25000 },
  ],

  ['patrol v8 خليجي تحت 150k', { ...patrol, cylinderCounts: [8], ...gcc, priceTo: 150000 }],
  ['لاندكروزر v6 2022 gcc', { ...landCruiser, cylinderCounts: [6], ...year(2022), ...gcc }],
  ['bmw x5 فل ابشن بدون حوادث', { ...model('BMW', 'X5'), text: 'فل ابشن', ...noAccidents }],
  ['suv ٧ ركاب مب صيني', { ...suv, seatCounts: [7], excludedMakes: chineseMakes }],
  ['ارخص tesla في دبي', { makes: ['Tesla'], cities: ['dubai'] }, { sort: 'priceAsc' }],
  ['camry قسط 1100', { ...camry, monthlyMax: 1100 }],
  ['كامارو 450 hp', { ...model('Chevrolet', 'Camaro'), powerFrom: 450 }],
  ['توسان sunroof carplay', { ...model('Hyundai', 'Tucson'), equipment: ['sunroof', 'carPlay'] }],
  [
    'audi awd تحت الضمان 2021+',
    { makes: ['Audi'], drives: ['all'], warranties: ['yes'], yearFrom: 2021 },
  ],
  ['infiniti او lexus ابوظبي', { makes: ['Infiniti', 'Lexus'], cities: ['abuDhabi'] }],
];

export const platePhrases = [
  ['ABBA dubai', { number: 'ABBA', ...dubai }],
  ['aabb under 20k', { number: 'AABB', priceTo: 20000 }],
  ['xyxyx abu dhabi', { number: 'XYXYX', ...abuDhabi }],
  ['ababa', { number: 'ABABA' }],
  ['triple 9 sharjah', { contains: '999', emirates: ['sharjah'] }],
  ['double 5 dubai 4 digit', { contains: '55', ...dubai, digitCounts: [4] }],
  ['ending with triple zero', { endsWith: '000' }],
  ['starts with double one', { startsWith: '11' }],
  ['4 same digits dubai', { patterns: ['fourOfADigit'], ...dubai }],
  ['three same numbers under 15k', { patterns: ['threeOfADigit'], priceTo: 15000 }],
  ['5 digit with 3 repeated digits', { digitCounts: [5], patterns: ['threeOfADigit'] }],
  ['4 number ajman', { digitCounts: [4], emirates: ['ajman'] }],
  ['two number plate rak', { digitCounts: [2], emirates: ['rasAlKhaimah'] }],
  ['3 or 4 digits abu dhabi', { digitCounts: [3, 4], ...abuDhabi }],
  ['sharjah 3 digit below 80', { emirates: ['sharjah'], digitCounts: [3], priceTo: 80000 }],
  ['dubai plate budget 10', { ...dubai, priceTo: 10000 }],
  ['cheapest 3 digit dubai', { digitCounts: [3], ...dubai }, { sort: 'priceAsc' }],
  ['dubai code AA 5 digits', { ...dubai, codes: ['AA'], digitCounts: [5] }],
  ['dxb R 786', { ...dubai, codes: ['R'], number: '786' }],
  ['containing 911 between 5k and 30k', { contains: '911', priceFrom: 5000, priceTo: 30000 }],
  [
    'mirror number fujairah from owner',
    { patterns: ['mirror'], emirates: ['fujairah'], sellerTypes: ['private'] },
  ],
  ['رقم رباعي دبي تحت ٤٠', { digitCounts: [4], ...dubai, priceTo: 40000 }],
  ['ثلاث سبعات', { contains: '777' }],
  ['ثلاث ارقام متشابهة ابوظبي', { patterns: ['threeOfADigit'], ...abuDhabi }],
  ['٣ ارقام الشارقة', { digitCounts: [3], emirates: ['sharjah'] }],
  ['ارخص رقم ثنائي', { digitCounts: [2] }, { sort: 'priceAsc' }],
  ['ابوظبي فئة ٥٠ خماسي', { ...abuDhabi, codes: ['50'], digitCounts: [5] }],
  ['رقم ينتهي ب ٧١ عجمان', { endsWith: '71', emirates: ['ajman'] }],
  ['دبي ABAB اقل من ١٠٠ الف', { ...dubai, number: 'ABAB', priceTo: 100000 }],
  ['تربل ٨ دبي', { contains: '888', ...dubai }],
];
