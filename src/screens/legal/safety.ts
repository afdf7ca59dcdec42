import type { Article } from './article';

export const safety: Article = {
  icon: 'shield-check-outline',
  title: { en: 'Safety tips', ar: 'نصائح الأمان' },
  parts: [
    {
      icon: 'cash-remove',
      en: [
        'See it before you pay',
        'Never send a deposit for a car or a plate that you have not seen. A very low price, a seller who is abroad and a rush to close are the usual signs of a scam.',
      ],
      ar: [
        'عاين قبل أن تدفع',
        'لا ترسل عربونًا لسيارة أو لوحة لم ترها. السعر المنخفض جدًا والبائع المسافر والاستعجال من أشهر علامات الاحتيال.',
      ],
    },
    {
      icon: 'card-account-details-outline',
      en: [
        'Check who owns it',
        'The name on the registration card or the plate’s certificate must match the seller’s Emirates ID. Ask about bank loans and unpaid fines, which can block the transfer.',
      ],
      ar: [
        'تحقق من المالك',
        'يجب أن يطابق الاسم في الملكية أو شهادة اللوحة هوية البائع. اسأل عن الرهن والمخالفات، فقد تمنع نقل الملكية.',
      ],
    },
    {
      icon: 'car-wrench',
      en: [
        'Have the car inspected',
        'Choose the test centre yourself. Match the VIN on the car to its papers, and look up its accident history, above all for an import.',
      ],
      ar: [
        'افحص السيارة',
        'اختر مركز الفحص بنفسك. طابق رقم الهيكل مع الأوراق، وراجع سجل الحوادث خاصة للسيارات المستوردة.',
      ],
    },
    {
      icon: 'bank-check',
      en: [
        'Wait for the money to arrive',
        'Transfer ownership only once your own bank shows the money as cleared. Receipts can be forged, and so can a manager’s cheque.',
      ],
      ar: [
        'انتظر وصول المبلغ',
        'لا تنقل الملكية حتى يؤكد بنكك تحصيل المبلغ. يمكن تزوير الإيصالات وحتى شيك المدير.',
      ],
    },
    {
      icon: 'lock-outline',
      en: [
        'Keep codes and cards to yourself',
        'No buyer, seller or courier needs a one-time code or your card details, and nor does Sikka. Do not open payment links sent in a chat.',
      ],
      ar: [
        'لا تشارك الرموز وبيانات البطاقة',
        'لا يحتاج أي مشترٍ أو بائع أو مندوب إلى رمز التحقق أو بيانات بطاقتك، ولا تحتاجها سكة. لا تفتح روابط الدفع في المحادثات.',
      ],
    },
    {
      icon: 'map-marker-check-outline',
      en: [
        'Meet in public',
        'Meet by day in a busy place. Before a test drive, see the driver’s licence, then ride along and keep hold of the keys when you swap seats.',
      ],
      ar: [
        'قابل في مكان عام',
        'اختر مكانًا مزدحمًا في النهار. قبل التجربة اطّلع على رخصة السائق، ورافقه، واحتفظ بالمفتاح عند تبديل المقاعد.',
      ],
    },
    {
      icon: 'flag-outline',
      en: [
        'Report what looks wrong',
        'Every ad, review, profile and chat has Report in its menu. If you have lost money, tell your bank and the police at once.',
      ],
      ar: [
        'أبلغ عمّا يريبك',
        'تجد خيار الإبلاغ في قائمة كل إعلان وتقييم وملف ومحادثة. إن خسرت مالًا فأبلغ بنكك والشرطة فورًا.',
      ],
    },
  ],
};
