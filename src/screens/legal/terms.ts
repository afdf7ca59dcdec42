import type { Article } from './article';

export const terms: Article = {
  icon: 'file-document-outline',
  title: { en: 'Terms', ar: 'الشروط' },
  parts: [
    {
      icon: 'handshake-outline',
      en: [
        'What Sikka does',
        'Sikka lets people in the UAE advertise cars and number plates and talk to each other. Every deal is between its buyer and its seller. Sikka takes no payment, and does not inspect or guarantee anything on offer.',
      ],
      ar: [
        'ما تقدمه سكة',
        'تتيح سكة الإعلان عن السيارات ولوحات الأرقام في الإمارات والتواصل بشأنها. كل صفقة تتم بين البائع والمشتري وحدهما. لا تستلم سكة أي مبالغ، ولا تفحص المعروضات ولا تضمنها.',
      ],
    },
    {
      icon: 'account-outline',
      en: [
        'Your account',
        'You must be 18 or older. Use your own e-mail address, keep your sign-in codes to yourself, and choose Trader if you sell as a business. You can delete your account in Settings at any time.',
      ],
      ar: [
        'حسابك',
        'يجب ألا يقل عمرك عن 18 عامًا. استخدم بريدك الإلكتروني، ولا تشارك رموز الدخول، واختر «تاجر» إن كان البيع نشاطك التجاري. يمكنك حذف حسابك من الإعدادات في أي وقت.',
      ],
    },
    {
      icon: 'tag-outline',
      en: [
        'Your ads',
        'Advertise only what you own or are authorised to sell. Give the full price and the true mileage and history, and mark the ad sold when it has gone.',
        'Your photos and words stay yours. You allow Sikka to store, show and translate them for as long as you keep them here.',
      ],
      ar: [
        'إعلاناتك',
        'أعلن فقط عمّا تملكه أو فُوّضت ببيعه. اذكر السعر الكامل والممشى والسجل الحقيقيين، وحدّد الإعلان كمُباع بعد البيع.',
        'تبقى صورك ونصوصك ملكك، وتسمح لسكة بحفظها وعرضها وترجمتها ما دمت تحتفظ بها هنا.',
      ],
    },
    {
      icon: 'chat-outline',
      en: [
        'Chats and reviews',
        'No fraud, harassment, spam or anything that breaks UAE law. Review only your own dealings, and never pay for a review or trade one.',
      ],
      ar: [
        'المحادثات والتقييمات',
        'يُمنع الاحتيال والمضايقة والرسائل المزعجة وكل ما يخالف قوانين الإمارات. قيّم تعاملاتك أنت فقط، ولا تدفع مقابل تقييم ولا تبادله بآخر.',
      ],
    },
    {
      icon: 'shield-search',
      en: [
        'Moderation',
        'A moderator may hide an ad, a review or an account that breaks these terms, and you are told why. If you think that was a mistake, write to us.',
      ],
      ar: [
        'الإشراف',
        'للمشرف أن يخفي أي إعلان أو تقييم أو حساب يخالف هذه الشروط، وسنبلغك بالسبب. راسلنا إن رأيت أن القرار خاطئ.',
      ],
    },
    {
      icon: 'information-outline',
      en: [
        'Figures are a guide',
        'Specs, price ratings, loan estimates and translations can be wrong. Check them with the seller and against the car’s papers before you pay.',
      ],
      ar: [
        'الأرقام للاسترشاد',
        'قد تخطئ المواصفات وتقديرات الأسعار والتمويل والترجمات. تحقق منها مع البائع ومن أوراق السيارة قبل الدفع.',
      ],
    },
  ],
};
