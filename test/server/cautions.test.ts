import { cautionFor } from '../../server/src/chat/cautions';

const suspect = {
  deposit: [
    'Send a deposit of 2,000 and I will keep it for you',
    'You need to pay 500 to reserve the plate',
    'Transfer AED 1,000 in advance, many people are asking',
    'Transfer AED 2,000 first and I will deliver the car',
    'Just a small token amount today',
    'My account is AE07 0331 2345 6789 0123 456',
    'حول لي عربون ٥٠٠ درهم وأحجزها لك',
    'لازم تدفع العربون اليوم',
    'ادفع ألف مقدماً',
    'هذا رقم الآيبان',
  ],
  code: [
    'Send me the OTP',
    'What is the verification code?',
    'Tell me the code you just received',
    'Please share the 6-digit code',
    'You will receive a code, please share it',
    'I sent a code to your phone',
    'Give me the 6 digits you received',
    'Approve the UAE Pass notification',
    'وصلك كود؟ ارسله',
    'أرسل لي رمز التحقق',
    'طرش لي الكود اللي وصلك',
    'عطني رَمْز التأكيد',
  ],
  card: [
    'I need your card number to pay you',
    'and the CVV please',
    'Send a photo of your debit card',
    'أحتاج رقم البطاقة لتحويل المبلغ',
    'ارسل بيانات بطاقتك',
  ],
  link: [
    'Pay here: https://courier.example/p/83',
    'I will send you a payment link',
    'Open www.delivery.example to receive the money',
    'Click the link to get paid',
    'ادفع عن طريق هذا الرابط',
    'هذا رابط الدفع',
    'ادخل الرابط لاستلام المبلغ',
  ],
  cheque: [
    "I'll bring a manager's cheque on Friday night",
    'Can I pay by check?',
    'Do you take post-dated cheques',
    'بعطيك شيك مصدق',
    'تقبل شيك؟',
    'الدفع بالشيك',
  ],
  receipt: [
    'Here is the transfer receipt, my driver will collect the car',
    'I have transferred the money',
    'Payment has been sent',
    'I already paid, see the receipt',
    'bank_receipt.pdf',
    'تم التحويل، السائق في الطريق',
    'هذا إيصال التحويل',
    'حولت لك المبلغ',
  ],
};

const ordinary = [
  'Is it still available?',
  'Last price? I can pay 70k cash today',
  'I can transfer it at the RTA tomorrow',
  'Who pays the transfer fee?',
  'Can I check the car at my garage?',
  'What is the plate code?',
  'Is it a 4 digit plate with code A?',
  'The scanner shows no fault code',
  'Send me a photo of the registration card',
  'I have the receipts for every service',
  'No deposit needed, come and see it',
  'Thanks in advance',
  'Here is the showroom: https://maps.example/dune',
  'The down payment would be 20% with bank finance',
  'Send me the pin for your location',
  'My number is 050 123 4567',
  'I can pay 50k cash upfront',
  'I can pay tomorrow, just tell me in advance',
  'Is it code B, and what is your phone number',
  'Any fault code you get on the dashboard?',
  'Meet at https://maps.app.goo.gl/abc, payment in cash',
  'My e-mail is ali@example.com, payment in cash',
  'التحويل في المرور، احجز موعد بكرة',
  'ادفع لك 40 كاش، عليها حجز أو مخالفات؟',
  'السلام عليكم، كم آخر سعر؟',
  'أدفع ٦٥ ألف كاش اليوم',
  'شيك على السيارة في أي كراج',
  'السيارة شيك ونظيفة',
  'شو كود اللوحة؟',
  'رمز اللوحة A ورقمها ثلاثي',
  'بدون عربون، تعال شوفها',
  'تحويل الملكية على المشتري',
  'ارسل صورة بطاقة الملكية',
  'وصلت عند المعرض',
  'شكراً مقدماً',
  'عندي إيصالات الصيانة كلها',
];

test.each(Object.entries(suspect))(
  'a message about a %s raises that caution',
  (caution, messages) => {
    expect(messages.filter(message => cautionFor(message) !== caution)).toEqual([]);
  },
);

test('ordinary haggling raises none', () => {
  expect(ordinary.filter(cautionFor)).toEqual([]);
});
