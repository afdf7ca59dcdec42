export const conflict = {
  en: {
    title: 'Changed on another device',
    intro: 'Choose which version to keep. Your other changes stay either way.',
    notice: 'Choose which version to keep before you go on.',
    sides: { local: 'This phone', remote: 'Other device' },
    keep: { local: 'Keep this phone’s', remote: 'Keep the other device’s' },
    errors: { editConflict: 'This was just changed on another device. Try again.' },
  },
  ar: {
    title: 'تغييرات من جهاز آخر',
    intro: 'اختر النسخة التي تريدها. تبقى تغييراتك الأخرى في الحالتين.',
    notice: 'اختر النسخة التي تريدها قبل المتابعة.',
    sides: { local: 'هذا الهاتف', remote: 'الجهاز الآخر' },
    keep: { local: 'اعتمد نسخة هذا الهاتف', remote: 'اعتمد نسخة الجهاز الآخر' },
    errors: { editConflict: 'تغيّرت هذه البيانات للتو من جهاز آخر. حاول مجددًا.' },
  },
};
