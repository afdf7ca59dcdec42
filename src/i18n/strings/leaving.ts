import { RETAINED_BLOCK_DAYS } from '@sikka/contract/chat';
import { RETAINED_CASE_DAYS } from '@sikka/contract/reports';

export const leaving = {
  en: {
    title: 'Delete account',
    removed: 'Removed for good',
    kept: 'What stays',
    things: {
      identity: 'Your name, photo, e-mail address and phone number',
      ads: 'Your ads and drafts, with their photos and videos',
      saved: 'Your favourites, alerts, follows and search history',
      reviews: 'Reviews by you and of you',
      attachments: 'Attachments and pins that you sent',
      chats: 'The other side keeps a chat’s text, under “Deleted user”',
      reports: 'Reports that you made, without your name or note',
      cases: `Any open reports about you, for ${RETAINED_CASE_DAYS} days`,
      blocks: `Anyone’s block of you, for ${RETAINED_BLOCK_DAYS} days`,
    },
    barred: 'Your account is suspended, so this e-mail address will not be able to sign up again.',
    action: 'Delete my account',
    question: 'Delete your account?',
    warning: 'This happens at once and cannot be undone. You are signed out on every phone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
  ar: {
    title: 'حذف الحساب',
    removed: 'ما يُحذف نهائيًا',
    kept: 'ما يبقى',
    things: {
      identity: 'اسمك وصورتك وبريدك الإلكتروني ورقم هاتفك',
      ads: 'إعلاناتك ومسوداتك بصورها وفيديوهاتها',
      saved: 'مفضلتك وتنبيهاتك ومتابعاتك وسجل بحثك',
      reviews: 'تقييماتك للآخرين وتقييماتهم لك',
      attachments: 'المرفقات والمواقع التي أرسلتها',
      chats: 'يحتفظ الطرف الآخر بنص المحادثة باسم «مستخدم محذوف»',
      reports: 'بلاغاتك، دون اسمك وملاحظاتك',
      cases: `أي بلاغات مفتوحة عنك، لمدة ${RETAINED_CASE_DAYS} يومًا`,
      blocks: `حظر الآخرين لك، لمدة ${RETAINED_BLOCK_DAYS} يومًا`,
    },
    barred: 'حسابك موقوف، لذا لن يمكن التسجيل بهذا البريد مرة أخرى.',
    action: 'احذف حسابي',
    question: 'هل تريد حذف حسابك؟',
    warning: 'يتم الحذف فورًا ولا يمكن التراجع عنه، ويُسجَّل خروجك من كل الهواتف.',
    confirm: 'حذف نهائي',
    done: 'تم حذف حسابك',
  },
};
