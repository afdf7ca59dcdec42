const en = {
  messageFrom: (name: string) => `New message from ${name}`,
  subjectWithMore: (subject: string, count: string) => `${subject}, and ${count} more`,
  moreInApp: (count: string) => `See ${count} more in the Sikka app.`,
  footer: 'To stop e-mails like this one:',
  confirmTitles: {
    importantEmail: 'Stop e-mails about your chats and ads?',
    email: 'Stop e-mails about new ads and price drops?',
  },
  confirmText: 'You will still see these notifications in the app.',
  confirmButton: 'Unsubscribe',
  doneTitle: 'You are unsubscribed',
  invalidTitle: 'This link no longer works',
  settingsHint: 'To choose your e-mails, open Sikka and go to Profile, then Settings.',
};

const ar: typeof en = {
  messageFrom: name => `رسالة جديدة من ${name}`,
  subjectWithMore: (subject, count) => `${subject}، وإشعارات أخرى: ${count}`,
  moreInApp: count => `إشعارات أخرى في تطبيق سكة: ${count}`,
  footer: 'لإيقاف هذا النوع من الرسائل:',
  confirmTitles: {
    importantEmail: 'إيقاف رسائل البريد عن محادثاتك وإعلاناتك؟',
    email: 'إيقاف رسائل البريد عن الإعلانات الجديدة وانخفاض الأسعار؟',
  },
  confirmText: 'ستظل هذه الإشعارات تظهر لك في التطبيق.',
  confirmButton: 'إلغاء الاشتراك',
  doneTitle: 'تم إلغاء اشتراكك',
  invalidTitle: 'لم يعد هذا الرابط صالحًا',
  settingsHint: 'لاختيار ما يصلك بالبريد، افتح سكة ثم حسابي ثم الإعدادات.',
};

export const mailStrings = { en, ar };
