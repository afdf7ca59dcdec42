const en = {
  match: (search: string) => `New match: ${search}`,
  summary: (count: string) => `${count} more ${count === '1' ? 'match' : 'matches'} for your alert`,
  newAd: (seller: string) => `New from ${seller}`,
  priceDrop: (amount: string) => `Price dropped by ${amount}`,
  viewingReminder: 'Viewing reminder',
  availableAgain: 'No longer reserved',
  sent: {
    photo: 'Sent a photo',
    video: 'Sent a video',
    file: 'Sent a file',
    location: 'Shared a location',
  },
  hide: {
    ad: 'A moderator hid your ad',
    review: 'A moderator hid your review',
    user: 'Your account is suspended',
  },
  restore: {
    ad: 'Your ad was restored',
    review: 'Your review was restored',
    user: 'Your account was restored',
  },
  visibleAgain: 'It is no longer hidden.',
  licence: {
    approved: 'Your trade licence was approved',
    badgeShown: 'Buyers now see “Licence checked” with your name.',
    rejected: 'Your trade licence was not approved',
  },
};

const ar: typeof en = {
  match: search => `إعلان مطابق: ${search}`,
  summary: count => `إعلانات أخرى تطابق تنبيهك: ${count}`,
  newAd: seller => `إعلان جديد من ${seller}`,
  priceDrop: amount => `انخفض السعر ${amount}`,
  viewingReminder: 'تذكير بموعد المعاينة',
  availableAgain: 'لم تعد محجوزة',
  sent: { photo: 'صورة', video: 'مقطع فيديو', file: 'ملف', location: 'موقع على الخريطة' },
  hide: {
    ad: 'أخفى مشرف إعلانك',
    review: 'أخفى مشرف تقييمك',
    user: 'تم إيقاف حسابك',
  },
  restore: {
    ad: 'تمت استعادة إعلانك',
    review: 'تمت استعادة تقييمك',
    user: 'تمت استعادة حسابك',
  },
  visibleAgain: 'لم يعد مخفيًا.',
  licence: {
    approved: 'تم اعتماد رخصتك التجارية',
    badgeShown: 'يرى المشترون الآن «رخصة موثّقة» مع اسمك.',
    rejected: 'لم تُعتمد رخصتك التجارية',
  },
};

export const phrases = { en, ar };
