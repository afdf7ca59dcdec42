import type { Language } from '@sikka/contract/vocabulary';

const templates = {
  en: (code: string, longCode: string) => ({
    subject: `${code} is your Sikka code`,
    text: `Your Sikka sign-in code is ${code}.\n\nIt works once, for 10 minutes. Never share it: nobody from Sikka, and no buyer or seller, needs it.\n\nIf the app asks for the long code, enter this instead:\n${longCode}\n\nIf you did not ask for a code, you can ignore this e-mail.`,
  }),
  // The isolate keeps the long code's groups in left-to-right order.
  ar: (code: string, longCode: string) => ({
    subject: `${code} هو رمز الدخول إلى سكة`,
    text: `رمز الدخول إلى سكة هو ${code}\n\nيُستخدم مرة واحدة خلال 10 دقائق. لا تشاركه مع أحد، فلن يحتاجه فريق سكة ولا أي بائع أو مشترٍ.\n\nإن طلب التطبيق الرمز الطويل فأدخل هذا بدلًا منه:\n\u2066${longCode}\u2069\n\nإن لم تطلب رمزًا فتجاهل هذه الرسالة.`,
  }),
};

export const composeCodeMail = (language: Language, code: string, longCode: string) =>
  templates[language](code, longCode.replace(/\d{5}(?=\d)/g, '$& '));
