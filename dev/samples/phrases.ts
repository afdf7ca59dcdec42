import type { Localised } from '@sikka/contract/vocabulary';

const said = (...pairs: [en: string, ar: string][]): Localised[] =>
  pairs.map(([en, ar]) => ({ en, ar }));

/** Every sentence of the sample descriptions, in English and in Gulf Arabic. */
export const phrases = {
  privateOpening: said(
    ['I am its first owner in the UAE.', 'أنا أول مالك لها في الدولة.'],
    ['Personal car, always parked in the shade.', 'استخدام شخصي ودايم موقفة في الظل.'],
    ['Selling because I am leaving the country.', 'للبيع بداعي السفر.'],
    ['Second owner, very clean inside and out.', 'مالك ثاني، الموتر قمة في النظافة من داخل وبرع.'],
    ['Only selling because my new car has arrived.', 'سبب البيع إني استلمت موتر يديد.'],
    ['Mostly highway driving between Dubai and Abu Dhabi.', 'أغلب الممشى خطوط بين دبي وأبوظبي.'],
    ['Well looked after and never smoked in.', 'الموتر محافظ عليه وما تدخن فيه أبد.'],
  ),
  traderOpening: said(
    ['Just arrived in our showroom.', 'توها واصلة المعرض.'],
    ['Inspected, polished and ready to register today.', 'مفحوصة وملمعة وجاهزة للتسجيل اليوم.'],
    ['Traded in by its first owner.', 'مستلمينها من المالك الأول.'],
    ['In excellent condition, with nothing to spend.', 'بحالة ممتازة وما تحتاج أي مصروف.'],
    ['One of the cleanest we have had this year.', 'من أنظف السيارات اللي مرت علينا هالسنة.'],
  ),
  gcc: said(
    ['GCC specs.', 'مواصفات خليجية.'],
    ['GCC specs, supplied by the local dealer.', 'خليجي وارد الوكالة.'],
  ),
  imported: said(
    [
      'Imported with a clean title and already registered here.',
      'وارد بأوراق نظيفة ومسجلة في الدولة.',
    ],
    ['Import with customs papers, duty paid.', 'وارد بأوراق جمارك والرسوم مدفوعة.'],
  ),
  unmarked: said(
    ['Original paint, no accidents.', 'صبغ وكالة، بدون حوادث.'],
    ['Accident free, and any inspection is welcome.', 'بدون حوادث وشرط الفحص في أي مكان.'],
    ['Engine, gearbox and chassis are all sound.', 'المكينة والقير والشاصي على الشرط.'],
  ),
  repaired: said(
    [
      'The rear bumper was repainted after a parking knock.',
      'الدعامية الخلفية مصبوغة بسبب دعمة خفيفة في الموقف.',
    ],
    ['One minor accident, repaired through insurance.', 'عليها حادث بسيط وتصلحت عن طريق التأمين.'],
    ['One door was resprayed; the chassis is untouched.', 'فيها رش باب واحد والشاصي سليم.'],
  ),
  serviced: said(
    ['Full agency service history.', 'صيانة كاملة في الوكالة.'],
    ['Serviced on time, with every invoice kept.', 'الصيانة أول بأول وكل الفواتير موجودة.'],
    ['The major service was done last month.', 'مسوي لها السيرفس الكبير الشهر اللي طاف.'],
  ),
  upkeep: said(
    ['New tyres and battery.', 'تواير وبطارية يديدة.'],
    ['The AC is ice cold.', 'المكيف ثلج.'],
    ['Brakes and oil were just changed.', 'البريكات والآيل توهم مبدلين.'],
    ['Comes with two keys and ceramic tint.', 'معاها مفتاحين ومخفي سيراميك.'],
  ),
  warranty: said(
    ['Still under warranty.', 'بعدها تحت الضمان.'],
    ['The warranty passes to the next owner.', 'الضمان ينتقل للمالك اليديد.'],
  ),
  everydayEquipment: said(
    ['Rear camera, cruise control and Bluetooth.', 'كاميرا خلفية ومثبت سرعة وبلوتوث.'],
    ['Keyless start, parking sensors and alloy wheels.', 'بصمة وحساسات ورنجات ألمنيوم.'],
    ['Mid option, with a touch screen and CarPlay.', 'نص فل مع شاشة لمس وكاربلاي.'],
  ),
  luxuryEquipment: said(
    [
      'Full option: leather, cooled seats and a 360 camera.',
      'فل أوبشن: جلد وتبريد مقاعد وكاميرا 360.',
    ],
    [
      'Adaptive cruise, blind-spot alert and premium sound.',
      'رادار وتنبيه نقطة عمياء ونظام صوت فاخر.',
    ],
    [
      'Memory seats, navigation and paint protection film.',
      'مقاعد بذاكرة وخرائط وحماية كاملة للصبغ.',
    ],
  ),
  privateClosing: said(
    ['Slightly negotiable after viewing.', 'السعر قابل للتفاوض بالمعقول بعد المعاينة.'],
    ['Serious buyers only, please.', 'للجادين فقط لو سمحتوا.'],
    [
      'No loan and no fines, so we can transfer the same day.',
      'مب مرهونة وما عليها مخالفات، والتنازل في نفس اليوم.',
    ],
    [
      'Message me to see it in the evening or at the weekend.',
      'المعاينة المسا أو نهاية الأسبوع، طرش لي رسالة.',
    ],
  ),
  traderClosing: said(
    ['Bank finance can be arranged.', 'نوفر تمويل بنكي.'],
    ['Trade-ins are welcome.', 'نقبل البدل.'],
    ['We handle the insurance and registration.', 'نخلص لك التأمين والتسجيل.'],
    ['Open daily from 9 am to 10 pm.', 'حياكم يومياً من 9 الصبح لين 10 بالليل.'],
  ),
  plateOpening: said(
    ['A special number that is easy to remember.', 'رقم مميز وسهل الحفظ.'],
    ['Bought at auction and never put on a car.', 'من المزاد وما تركب على سيارة.'],
    ['From a private collection.', 'من مجموعة خاصة.'],
    ['Held on an ownership certificate, with no fines.', 'محفوظ بشهادة ملكية وما عليه مخالفات.'],
  ),
  plateClosing: said(
    ['Transfer at the traffic department the same day.', 'التنازل في المرور بنفس اليوم.'],
    ['Open to reasonable offers.', 'على السوم بالمعقول.'],
    ['The price includes the transfer fee.', 'السعر شامل رسوم التنازل.'],
    [
      'The buyer needs a traffic file in the same emirate.',
      'لازم يكون عند المشتري ملف مروري في نفس الإمارة.',
    ],
  ),
};
