export const adConfirmation = {
  en: {
    lastConfirmed: 'Last confirmed for sale: {{when}}',
    reminded: {
      title: 'Still for sale?',
      text: 'Unless you confirm, this ad will be paused on {{date}}.',
      action: 'Yes, still for sale',
      done: 'Ad confirmed',
    },
    paused: {
      title: 'Paused because it was not confirmed',
      text: 'It left search on {{date}}. Resume it if it is still for sale.',
      action: 'Resume',
      done: 'Your ad is live again',
    },
    all: {
      title: 'Confirm all ads',
      pendingCount_one: '1 ad will be paused unless you confirm it',
      pendingCount_other: '{{count}} ads will be paused unless you confirm them',
      question: 'Are all your active ads still for sale?',
      hint: 'If one has gone, mark it sold first. Buyers will see that you confirmed the rest today.',
      action: 'Yes, confirm all',
      done: 'All ads confirmed',
    },
  },
  ar: {
    lastConfirmed: 'آخر تأكيد من البائع: {{when}}',
    reminded: {
      title: 'هل إعلانك ما زال متاحًا؟',
      text: 'إن لم تؤكّده فسيُوقف مؤقتًا في {{date}}.',
      action: 'نعم، ما زال متاحًا',
      done: 'تم تأكيد الإعلان',
    },
    paused: {
      title: 'موقوف لعدم تأكيده',
      text: 'اختفى من البحث في {{date}}. استأنفه إن كان ما زال متاحًا.',
      action: 'استئناف',
      done: 'عاد إعلانك للظهور',
    },
    all: {
      title: 'تأكيد كل الإعلانات',
      pendingCount_zero: 'لا إعلانات بانتظار تأكيدك',
      pendingCount_one: 'سيُوقف إعلان واحد إن لم تؤكّده',
      pendingCount_two: 'سيُوقف إعلانان إن لم تؤكّدهما',
      pendingCount_few: 'ستُوقف {{count}} إعلانات إن لم تؤكّدها',
      pendingCount_many: 'سيُوقف {{count}} إعلانًا إن لم تؤكّدها',
      pendingCount_other: 'سيُوقف {{count}} إعلان إن لم تؤكّدها',
      question: 'هل كل إعلاناتك النشطة ما زالت متاحة؟',
      hint: 'حدّد ما بعته كمُباع أولًا. سيرى المشترون أنك أكّدت البقية اليوم.',
      action: 'نعم، تأكيد الكل',
      done: 'تم تأكيد كل الإعلانات',
    },
  },
};
