import { DAYS_UNTIL_PAUSE } from '@sikka/contract/adConfirmation';

const en = {
  match: (search: string) => `New match: ${search}`,
  summary: (count: string) => `${count} more ${count === '1' ? 'match' : 'matches'} for your alert`,
  newAd: (seller: string) => `New from ${seller}`,
  priceDrop: (amount: string) => `Price dropped by ${amount}`,
  viewingReminder: 'Viewing reminder',
  availableAgain: 'No longer reserved',
  partnerHidden: (name: string) => `We suspended ${name}`,
  sendNothing: 'You chatted with this account. Do not send it money, codes or documents.',
  sent: {
    photo: 'Sent a photo',
    video: 'Sent a video',
    file: 'Sent a file',
    location: 'Shared a location',
  },
  adCount: (count: string) => `${count} ads`,
  unconfirmedAds: {
    reminded: {
      one: {
        title: 'Still for sale?',
        body: `Confirm it in My ads within ${DAYS_UNTIL_PAUSE} days, or it will be paused.`,
      },
      several: {
        title: 'Still for sale?',
        body: `Confirm them in My ads within ${DAYS_UNTIL_PAUSE} days, or they will be paused.`,
      },
    },
    paused: {
      one: {
        title: 'Your ad was paused',
        body: 'It was not confirmed. To bring it back, open My ads and tap Resume.',
      },
      several: {
        title: 'Your ads were paused',
        body: 'They were not confirmed. To bring them back, open My ads and tap Resume.',
      },
    },
  },
  reviewInvitation: 'How did your purchase go?',
  reviewSeller: (seller: string) => `Review ${seller} to help other buyers.`,
  newReview: (author: string) => `New review from ${author}`,
  replyHint: 'Read it on your profile, where you can reply.',
  hide: {
    ad: 'A moderator hid your ad',
    review: 'A moderator hid your review',
    reply: 'A moderator hid your reply',
    user: 'Your account is suspended',
  },
  restore: {
    ad: 'Your ad was restored',
    review: 'Your review was restored',
    reply: 'Your reply was restored',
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
  partnerHidden: name => `أوقفنا حساب ${name}`,
  sendNothing: 'سبق أن راسلت هذا الحساب. لا ترسل إليه مالًا أو رموزًا أو مستندات.',
  sent: { photo: 'صورة', video: 'مقطع فيديو', file: 'ملف', location: 'موقع على الخريطة' },
  adCount: count => `عدد الإعلانات: ${count}`,
  unconfirmedAds: {
    reminded: {
      one: {
        title: 'هل إعلانك ما زال متاحًا؟',
        body: `أكّده من «إعلاناتي» خلال ${DAYS_UNTIL_PAUSE} يومًا، وإلا سيُوقف مؤقتًا.`,
      },
      several: {
        title: 'هل إعلاناتك ما زالت متاحة؟',
        body: `أكّدها من «إعلاناتي» خلال ${DAYS_UNTIL_PAUSE} يومًا، وإلا ستُوقف مؤقتًا.`,
      },
    },
    paused: {
      one: {
        title: 'تم إيقاف إعلانك مؤقتًا',
        body: 'لم يصلنا تأكيدك. لإعادته افتح «إعلاناتي» واضغط «استئناف».',
      },
      several: {
        title: 'تم إيقاف إعلاناتك مؤقتًا',
        body: 'لم يصلنا تأكيدك. لإعادتها افتح «إعلاناتي» واضغط «استئناف».',
      },
    },
  },
  reviewInvitation: 'كيف كانت تجربة الشراء؟',
  reviewSeller: seller => `قيّم ${seller} لتساعد المشترين الآخرين.`,
  newReview: author => `تقييم جديد من ${author}`,
  replyHint: 'اقرأه في ملفك الشخصي، ويمكنك الرد عليه.',
  hide: {
    ad: 'أخفى مشرف إعلانك',
    review: 'أخفى مشرف تقييمك',
    reply: 'أخفى مشرف ردّك',
    user: 'تم إيقاف حسابك',
  },
  restore: {
    ad: 'تمت استعادة إعلانك',
    review: 'تمت استعادة تقييمك',
    reply: 'تمت استعادة ردّك',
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
