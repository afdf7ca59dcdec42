/**
 * Model-written ads in Gulf Arabic, with model-labelled key facts. A fact is a pattern that a
 * faithful English translation matches, whatever its case and thousands separators.
 */
export type GulfAd = [make: string, model: string, text: string, ...facts: string[]];

const GCC = 'gcc|gulf';
const ORIGINAL_PAINT = '(original|factory) (paint|coat)';
const NO_ACCIDENTS = '(no|without|free of) (any )?(accident|incident)|accident.free';
const FULL_OPTION = 'fully.equipped|full option|fully loaded';
const MILEAGE = 'mileage|distance|driven|odometer|travel';
const NEW_TYRES = 'new t[iy]res|t[iy]res (are )?new';
const SUNROOF = 'sunroof|roof window';
const MANUAL = 'manual';
const FOUR_WHEEL = '4wd|4x4|four.wheel';
const KEYLESS = 'keyless|without (a )?key';
const WARRANTY = 'warranty|guarantee';
const NO_LOAN = "(no|not|n't).{0,20}(loan|mortgage)";
const OFFERS = 'offer|bid|quot';
const FIRST_OWNER = 'first owner';
const INSPECTION = 'inspect|test|exam|check';
const US_IMPORT = 'import.{0,20}(america|\\bus|united states)|(american|\\bus) import';
const TOP_TRIM = '(top|highest) (trim|class|category|grade)';
const MID_TRIM = '(mid|middle|medium).(trim|option|class|category|grade|range)';
const REPAINTED = 're.?paint|re.?spray|re.?coat';
const SWAP = 'swap|exchange|trade';

// prettier-ignore
export const gulfAds: GulfAd[] = [
  ['Nissan', 'Patrol', 'للبيع نيسان باترول 2019 خليجي، صبغ وكالة، ماشي 85 ألف. مطلوب 145 ألف درهم.', 'Patrol', '2019', GCC, ORIGINAL_PAINT, MILEAGE, '85000', '145000'],
  ['Toyota', 'Land Cruiser', 'لاندكروزر جكسار موديل ٢٠١٦\nفل أوبشن مع فتحة\nبدون حوادث\nللتواصل ٠٥٠٠٠٠٠١٠١', 'Land ?Cruiser', 'GXR', '2016', FULL_OPTION, SUNROOF, NO_ACCIDENTS, '0500000101'],
  ['Toyota', 'Camry', 'كامري 2020 وارد أمريكا، عليها حادث بسيط ومصبوغة من ورا. السعر 52,000 قابل للتفاوض', 'Camry', '2020', US_IMPORT, REPAINTED, '52000', 'negotia'],
  ['Lexus', 'LX', 'لكزس LX570 رقم واحد، مالك أول، صيانة وكالة، بعدها تحت الضمان', 'Lexus', 'LX570', TOP_TRIM, FIRST_OWNER, 'dealer', WARRANTY],
  ['Toyota', 'Hilux', 'هايلكس غمارتين قير عادي دبل، تواير يديدة، الممشى 210000 كم', 'Hilux', '(double|dual).cab', MANUAL, FOUR_WHEEL, NEW_TYRES, '210000'],
  ['Porsche', 'Cayenne', 'بورش كيان 2018 خليجي، الموتر قمة النظافة ومب مرهونة. على السوم', 'Porsche', 'Cayenne', '2018', GCC, 'clean', NO_LOAN, OFFERS],
  ['Nissan', 'Sunny', 'صني 2021 ستاندر، المكيف ثلج، الملكية لين شهر 8. مطلوب 29500 كاش', 'Sunny', '2021', 'bas(e|ic)|standard', 'air.condition|\\bAC\\b', 'registration', '29500', 'cash'],
  ['Mercedes-Benz', 'G-Class', 'مرسيدس G63 AMG وارد اليابان بأوراق جمارك. Serious buyers only please. واتساب 050 000 0108', 'Mercedes', 'G63 AMG', 'Japan', 'customs', 'Serious buyers only', '050 000 0108'],
  ['Honda', 'Accord', 'اكورد 2017 نص فل، بصمة ورنجات، المكينة والقير على الشرط', 'Accord', '2017', MID_TRIM, KEYLESS, 'engine', 'gear|transmission'],
  ['Ford', 'Mustang', '🔥 موستنج GT 5.0 🔥\n✅ 8 سلندر\n✅ قير عادي\n✅ للبيع أو للبدل', 'Mustang', 'GT 5\\.0', '(8|eight).cylinder', MANUAL, SWAP],
  ['Mitsubishi', 'Pajero', 'باجيرو ٢٠١٥ للبيع بداعي السفر، ماشي ١٧٠ الف، شرط الفحص', 'Pajero', '2015', MILEAGE, '170000', INSPECTION],
  ['Dodge', 'Charger', 'شارجر 2019 وارد أمريكي كنسل، للتصدير فقط، السعر 31 ألف', 'Charger', '2019', US_IMPORT, 'total loss|writ(e|ten).off|salvage', 'export', '31000'],
  ['Hyundai', 'Tucson', 'توسان 2022 خليجية، ضمان الوكالة لين 2027، ما عليها مخالفات', 'Tucson', '2022', GCC, WARRANTY, '2027', '(no|without).{0,12}(fine|violation)'],
  ['Chevrolet', 'Tahoe', 'تاهو Z71 موديل 2018، فيها رش باب واحد والشاصي سليم، آخر سعر 98,000', 'Tahoe', 'Z71', '2018', REPAINTED, 'chassis|frame|structure', '98000'],
  ['Kia', 'Sportage', 'Kia Sportage 2020 خليجي full option صبغ وكالة 61000 km', 'Sportage', '2020', GCC, FULL_OPTION, ORIGINAL_PAINT, '61000'],
  ['Jeep', 'Wrangler', 'رانجلر 2016 مجهز للبر، دبل ودفلوك، التواير يداد. اللي يبا يتصل 0500000116', 'Wrangler', '2016', FOUR_WHEEL, 'diff', NEW_TYRES, '0500000116'],
  ['Nissan', 'Altima', 'التيما 2018 غرقانة، المكينة ما تشتغل، تنفع قطع غيار. مطلوب 6 آلاف', 'Altima', '2018', 'flood', 'engine', 'parts', '6000'],
  ['BMW', 'X5', 'بي ام X5 موديل 2021 بحالة الوكالة، عقد صيانة ومخفي، نوفر تمويل بنكي', 'BMW', 'X5', '2021', '(as|like).(the )?new', 'tint|shad', 'financ'],
  ['', '', 'رقم مميز دبي 7117 للبيع، على السوم، التنازل في نفس اليوم', 'Dubai', '7117', OFFERS, 'transfer', 'same day'],
  ['Toyota', 'Prado', 'برادو 2014 ست سلندر خليجي بدون حوادث مالك أول ممشى 190 الف مطلوب 68 الف', 'Prado', '2014', GCC, NO_ACCIDENTS, FIRST_OWNER, '190000', '68000'],
  ['GMC', 'Yukon', 'جمس يوكن دينالي 2017 خليجي، الموتر شرط الفحص، ماشي 132 ألف، مطلوب 89 ألف', 'GMC', 'Yukon', '2017', GCC, INSPECTION, '132000', '89000'],
  ['Toyota', 'Corolla', 'كورولا ٢٠٢٢ استخدام حرمة، صبغ الوكالة، توها مسوية سيرفس. ٠٥٥٠٠٠٠٢٠٢', 'Corolla', '2022', 'lady|woman', ORIGINAL_PAINT, 'service|maint', '0550000202'],
  ['Nissan', 'Patrol', 'باترول فتك 2012 باب واحد قير عادي، عليه تزويد خفيف، للبدل بس', 'Patrol', '2012', MANUAL, 'tun|modif', SWAP],
  ['Lexus', 'ES', 'لكزس ES350 وارد امريكا clean title، فل اوبشن، السعر 74,500 وفيه مجال', 'ES350', US_IMPORT, 'clean title', FULL_OPTION, '74500', 'negotia|room'],
  ['Honda', 'Civic', 'سيفيك 2019\n- خليجي\n- فتحة وبصمة\n- تواير جداد\n- 48 الف درهم', 'Civic', '2019', GCC, SUNROOF, KEYLESS, NEW_TYRES, '48000'],
  ['Ford', 'F-150', 'فورد F-150 موديل 2020 دبل، ما دش البر أبد، تحت الضمان لين 2026', 'F-150', '2020', FOUR_WHEEL, 'never.{0,25}(desert|off.road)', WARRANTY, '2026'],
  ['Hyundai', 'Elantra', 'النترا 2016 وارد كوريا، البانيت مصبوغ والباقي وكالة، العداد 143000', 'Elantra', '2016', 'Korea', 'bonnet|hood', REPAINTED, '143000'],
  ['Land Rover', 'Defender', 'ديفندر 110 أصفار 2024، وارد الوكالة. Five years warranty and service contract. السعر 315,000', 'Defender', '2024', 'new|zero k', 'dealer', 'Five years warranty', '315000'],
  ['Toyota', 'Yaris', 'يارس 2018 اقتصادية وايد، ما فيها ولا دعمة، ملكية سنة كاملة، ابا فيها 27 الف', 'Yaris', '2018', 'econom', '(no|without).{0,12}(accident|collision|crash)', 'registration', '27000'],
  ['Chevrolet', 'Silverado', 'سلفرادو غمارة 2015، 8 سلندر، القير مجدد، على السوم والبيع مستعجل', 'Silverado', '2015', '(single|one).cab', '(8|eight).cylinder', 'gear|transmission', OFFERS],
  ['Tesla', 'Model 3', 'تسلا Model 3 Long Range خليجية 2022، مالك اول، مرهونة للبنك وباقي 40 ألف', 'Tesla', 'Model 3 Long Range', GCC, FIRST_OWNER, 'loan|mortgage', '40000'],
  ['Suzuki', 'Jimny', 'جيمني ٢٠٢٣ تماتيك، ممشاه ١٢ ألف بس، بدون حوادث 🚙 موجود في العين', 'Jimny', '2023', 'automatic', MILEAGE, '12000', NO_ACCIDENTS, 'Al.Ain'],
  ['Dodge', 'Challenger', 'تشالنجر SRT وارد كندا، الايرباقات سليمة، رنجات 20، مطلوب ٩٥٬٠٠٠', 'Challenger', 'SRT', 'Canad', 'air.?bag', 'wheel|rim', '95000'],
  ['Kia', 'Sorento', 'سورنتو 2019 سبع سيتات نص فل، الصيانة أول بأول، الموتر في الشارجة', 'Sorento', '2019', '(7|seven).seat', MID_TRIM, 'Sharjah'],
  ['Nissan', 'Maxima', 'مكسيما 2014 رقم واحد، فيها تهريب آيل بسيط ويبالها بطارية، 14500 نهائي', 'Maxima', '2014', TOP_TRIM, 'oil', 'leak', 'battery', '14500'],
  ['Mercedes-Benz', 'S-Class', 'Mercedes S500 2015 وارد اليابان, very clean inside and out, صبغ وكالة, call +971 55 000 0216', 'S500', 'Japan', 'very clean inside and out', ORIGINAL_PAINT, '\\+971 55 000 0216'],
  ['Toyota', 'Fortuner', 'فورتشنر 2021 خليجي دبل غير مرهونة صيانة الوكالة ماشية 54 الف للجادين فقط', 'Fortuner', '2021', GCC, FOUR_WHEEL, NO_LOAN, '54000', 'serious'],
  ['Mitsubishi', 'Lancer', 'لانسر 2013 ناجحة فحص قبل اسبوع، المكيف يبرد، ما اقبل عربون، 11 ألف كاش', 'Lancer', '2013', INSPECTION, 'deposit|advance|down payment', '11000', 'cash'],
  ['', '', 'للبيع لوحة بوظبي رباعي 5050 الفئة 12، مطلوب 65 ألف والتنازل على المشتري', 'Abu Dhabi', '5050', '65000', 'transfer', 'buyer'],
  ['Jetour', 'T2', 'جيتور T2 موديل 2024 فل كامل، عليها حماية ومخفي، ضمان مليون كيلو، السعر 112 الف', 'Jetour', 'T2', '2024', FULL_OPTION, 'tint|shad', WARRANTY, '112000'],
];
