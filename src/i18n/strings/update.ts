export const update = {
  en: {
    title: 'Update Sikka to continue',
    intro:
      'This version is no longer supported. Get the latest one from your app store. Your drafts and unsent messages will be waiting.',
    action: 'Update Sikka',
    installedVersion: 'Version {{version}}',
    unsupportedMessage: 'Update Sikka to see this message',
    unsupportedNotification: 'Update Sikka to see this notification',
    errors: { updateRequired: 'Update Sikka to continue.' },
  },
  ar: {
    title: 'حدّث سكة للمتابعة',
    intro:
      'لم يعد هذا الإصدار مدعومًا. نزّل أحدث إصدار من متجر التطبيقات، وستجد مسوداتك ورسائلك غير المرسلة كما تركتها.',
    action: 'تحديث سكة',
    installedVersion: 'الإصدار {{version}}',
    unsupportedMessage: 'حدّث سكة لعرض هذه الرسالة',
    unsupportedNotification: 'حدّث سكة لعرض هذا الإشعار',
    errors: { updateRequired: 'حدّث سكة للمتابعة.' },
  },
};
