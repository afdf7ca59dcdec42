import { RETAINED_BLOCK_DAYS } from '@sikka/contract/chat';
import { HISTORY_LENGTH } from '@sikka/contract/history';
import {
  COPIED_MESSAGES,
  COPY_LIFE_DAYS,
  HIDDEN_ITEM_DAYS,
  RETAINED_CASE_DAYS,
} from '@sikka/contract/reports';
import type { Article } from './article';

/** Every sentence states what the code does. Change it with any change to what is kept or shown. */
export const privacy: Article = {
  icon: 'lock-outline',
  title: { en: 'Privacy notice', ar: 'إشعار الخصوصية' },
  parts: [
    {
      icon: 'database-outline',
      en: [
        'What Sikka keeps',
        'Your e-mail address, name, seller type and settings, and a photo and phone number if you add them.',
        `Your ads, chats, offers, viewings, saved replies, blocks, reviews, reports, favourites, alerts and follows, your last ${HISTORY_LENGTH} searches, 60 days of notifications, and the tokens that keep your phones signed in and notified.`,
        'For a trader, the shop front’s description, address, pin and opening hours, which anyone can see. Only moderators can read a trade licence. Its file is erased after their decision, and Sikka keeps the decision and the expiry date.',
        'Your network address is used to limit abuse. It is not written to Sikka’s logs.',
        'Sellers see how many people viewed or saved their ads or tapped Call or WhatsApp, but not who. To count you once a day, Sikka keeps a keyed hash of the ad, the date and your account or, for a guest, network address. It is deleted soon after midnight in the UAE.',
      ],
      ar: [
        'ما تحتفظ به سكة',
        'بريدك الإلكتروني واسمك ونوع البائع وإعداداتك، وصورتك ورقم هاتفك إن أضفتهما.',
        `إعلاناتك ومحادثاتك وعروضك ومواعيد المعاينة وردودك المحفوظة وقائمة من حظرتهم وتقييماتك وبلاغاتك ومفضلتك وتنبيهاتك ومتابعاتك، وآخر ${HISTORY_LENGTH} عملية بحث، وإشعارات آخر 60 يومًا، والرموز التي تُبقي هواتفك مسجّلة وتوصل إليها الإشعارات.`,
        'وللتاجر: نبذة واجهة المعرض وعنوانه وموقعه وساعات عمله، ويراها الجميع. ولا يطّلع على الرخصة التجارية إلا المشرفون، ويُمحى ملفها بعد قرارهم، وتحتفظ سكة بالقرار وتاريخ الانتهاء.',
        'يُستخدم عنوان شبكتك للحد من إساءة الاستخدام، ولا يُكتب في سجلات سكة.',
        'يرى البائعون عدد من شاهدوا إعلاناتهم أو حفظوها أو ضغطوا الاتصال أو واتساب دون أن يعرفوا من هم. ولاحتسابك مرة واحدة في اليوم تحتفظ سكة ببصمة مشفّرة للإعلان والتاريخ وحسابك، أو عنوان شبكتك إن كنت زائرًا، وتُحذف بُعيد منتصف الليل بتوقيت الإمارات.',
      ],
    },
    {
      icon: 'eye-outline',
      en: [
        'What others see',
        'Anyone can see your name, photo, seller type, joining date, rating, reviews and published ads, with their earlier prices. A published ad and a shop front also have a public web page. Guests do not see the last six characters of a VIN. Moderators can also open drafts and hidden items.',
        'Sikka shows your e-mail address to no other user or moderator. Members whom you have not blocked see your phone number, only on the ads and the shop front where you show it. The location is removed from the photos and videos that you post.',
      ],
      ar: [
        'ما يراه الآخرون',
        'يرى الجميع اسمك وصورتك ونوع البائع وتاريخ انضمامك وتقييمك وما كتبته من تقييمات، وإعلاناتك المنشورة مع أسعارها السابقة. ولكل إعلان منشور وواجهة معرض صفحة عامة على الويب. لا يرى الزوار آخر ست خانات من رقم الهيكل. ويمكن للمشرفين أيضًا فتح المسودات والمحتوى المخفي.',
        'لا تعرض سكة بريدك الإلكتروني لأي مستخدم أو مشرف. يرى الأعضاء الذين لم تحظرهم رقم هاتفك فقط حيث تُظهره، في إعلاناتك أو واجهة معرضك. ويُزال الموقع الجغرافي من الصور والفيديوهات التي تنشرها.',
      ],
    },
    {
      icon: 'chat-outline',
      en: [
        'Chats and reports',
        'Chats are stored on Sikka’s server and are not end-to-end encrypted. In the app, only a chat’s two members can open it. Messages are checked automatically for signs of a scam, to warn their reader.',
        'Offers and viewings are shown only to the chat’s two members. Others see only that an ad is reserved. A seller’s lowest offer is shown to nobody else.',
        `A report shows moderators your name and a copy of the reported text. From a chat, that is the reported person’s last ${COPIED_MESSAGES} text messages. The copy is erased ${COPY_LIFE_DAYS} days after the report closes. Nobody is told who reported them.`,
        'Published ads, their photos, names and reviews are checked automatically for copies and signs of fraud. A match goes to a moderator, who decides. Moderators see which accounts share a mailbox, but not its address.',
        `When a moderator hides an ad or an account, Sikka keeps the ad’s title, the reason, and hashes of the photos, VIN, plate and phone numbers, to recognise them again. They stay for ${HIDDEN_ITEM_DAYS} days or until it is restored, even if it is deleted.`,
      ],
      ar: [
        'المحادثات والبلاغات',
        'تُحفظ المحادثات على خادم سكة وليست مشفّرة بين الطرفين. لا يفتح المحادثة في التطبيق إلا طرفاها. تُفحص الرسائل آليًا بحثًا عن علامات الاحتيال لتحذير قارئها.',
        'لا يرى العروض ومواعيد المعاينة إلا طرفا المحادثة، ويرى غيرهما علامة الحجز فقط. ولا يظهر أقل عرض يقبله البائع لأحد سواه.',
        `يصل إلى المشرفين مع البلاغ اسمك ونسخة من النص المُبلغ عنه، وهي في المحادثة آخر ${COPIED_MESSAGES} رسالة نصية من الشخص المُبلغ عنه. تُمحى النسخة بعد ${COPY_LIFE_DAYS} يومًا من إغلاق البلاغ. ولا نخبر أحدًا بمن أبلغ عنه.`,
        'تُفحص الإعلانات المنشورة وصورها والأسماء والتقييمات آليًا بحثًا عن النسخ وعلامات الاحتيال، ويُحال ما يُشتبه فيه إلى مشرف يقرر بشأنه. ويرى المشرفون الحسابات التي تشترك في صندوق بريد واحد دون أن يروا عنوانه.',
        `حين يخفي مشرف إعلانًا أو حسابًا تحتفظ سكة بعنوان الإعلان والسبب وبصمات الصور ورقم الهيكل واللوحة وأرقام الهواتف لتتعرّف عليها مجددًا. وتبقى ${HIDDEN_ITEM_DAYS} يومًا أو إلى أن يُستعاد، حتى لو حُذف.`,
      ],
    },
    {
      icon: 'check-decagram-outline',
      en: [
        'Sales and reviews',
        'A seller may record who bought a car or a plate, and for how much. Only those two see that. It is erased with the seller’s account, and a buyer who deletes theirs is removed from it.',
        'A review says that you bought from the seller only if you choose so, together with the seller’s answer. Anyone can also see a seller’s reply, whether they ever wrote to the reviewer, and when they last confirmed an ad.',
      ],
      ar: [
        'البيع والتقييمات',
        'يمكن للبائع تسجيل من اشترى السيارة أو اللوحة وبأي سعر، ولا يرى ذلك غيرهما. ويُمحى السجل بحذف حساب البائع، ويُزال منه المشتري إن حذف حسابه.',
        'لا يذكر تقييمك أنك اشتريت من البائع إلا إن اخترت ذلك، وتظهر معه إجابة البائع. ويرى الجميع أيضًا ردّ البائع على التقييم، وهل راسل صاحبه، ومتى أكّد إعلانه آخر مرة.',
      ],
    },
    {
      icon: 'cellphone',
      en: [
        'On your phone',
        'The app saves recent searches, results, the ads that you open, favourites, drafts, chats and handover checklists so that it works offline. It uses the camera only when you scan a VIN or take a photo, and your position only when you choose a place for a chat or your shop front.',
      ],
      ar: [
        'على هاتفك',
        'يحفظ التطبيق آخر عمليات البحث والنتائج والإعلانات التي فتحتها والمفضلة والمسودات والمحادثات وخطوات التسليم ليعمل دون اتصال. ولا يستخدم الكاميرا إلا عند مسح رقم الهيكل أو التصوير، ولا موقعك إلا عند اختيار مكان لمحادثة أو لواجهة معرضك.',
      ],
    },
    {
      icon: 'share-variant-outline',
      en: [
        'Who else is involved',
        'Sikka does not sell your data, and has no advertising trackers. VINs are decoded, and ads and messages translated, on its own server.',
        'E-mails pass through a mail provider, and push notifications through your phone’s push service. Maps come from Google, which learns the area that you view. On Android, Google’s scanner reads barcodes on your phone and may send Google usage figures.',
        'Call, WhatsApp and Share open other apps, which have their own privacy terms. A seller whom you call or message there sees your number.',
      ],
      ar: [
        'الأطراف الأخرى',
        'لا تبيع سكة بياناتك ولا تستخدم أدوات تتبّع إعلانية. وتجري قراءة أرقام الهيكل وترجمة الإعلانات والرسائل على خادمها.',
        'تمر رسائل البريد عبر مزوّد بريد، والإشعارات عبر خدمة الإشعارات في هاتفك. الخرائط من Google، وتعرف المنطقة التي تعرضها. وفي أندرويد يقرأ ماسح Google الباركود على هاتفك وقد يرسل إليها إحصاءات الاستخدام.',
        'تفتح أزرار الاتصال وواتساب والمشاركة تطبيقات أخرى لها شروط خصوصيتها. ويرى البائع رقمك إن اتصلت به أو راسلته عبرها.',
      ],
    },
    {
      icon: 'account-remove-outline',
      en: [
        'Deleting your account',
        'Delete account, in Settings, at once removes your identity, shop front, trade licence, ads, uploads, favourites, alerts, follows, searches, notifications and reviews, and signs out every phone. Erasing a large account’s data from the server can take a few minutes more. Backups made earlier hold your data until those backups are discarded.',
        'The other side of a chat keeps its text under “Deleted user”, without your attachments, pins, offers or viewings. Reports that you made stay, without your name or note.',
        `Reports about you that are still open stay for ${RETAINED_CASE_DAYS} days, with their copies of your name and text, under a keyed hash of your address. Moderators see them with any other account of yours.`,
        `Under that hash, anyone’s block of you stays for ${RETAINED_BLOCK_DAYS} days, and the number of your offers on an ad until the ad is sold or deleted.`,
        'A keyed hash of your address, which cannot be read back, stays with one of your network address for about an hour after you ask for a sign-in code, and a day after a wrong code. If your account is suspended when you delete it, or a moderator later upholds a report, such a hash is kept for good, to refuse a new sign-up.',
      ],
      ar: [
        'حذف حسابك',
        'يزيل «حذف الحساب» في الإعدادات فورًا هويتك وواجهة معرضك ورخصتك التجارية وإعلاناتك وملفاتك ومفضلتك وتنبيهاتك ومتابعاتك وعمليات بحثك وإشعاراتك وتقييماتك، ويسجّل خروجك من كل الهواتف. وقد يستغرق محو بيانات الحساب الكبير من الخادم بضع دقائق أخرى. وتبقى بياناتك في النسخ الاحتياطية السابقة إلى أن تُتلف تلك النسخ.',
        'يحتفظ الطرف الآخر بنص المحادثة باسم «مستخدم محذوف» دون مرفقاتك ومواقعك وعروضك ومواعيدك. وتبقى بلاغاتك دون اسمك وملاحظاتك.',
        `تبقى البلاغات المفتوحة عنك ${RETAINED_CASE_DAYS} يومًا مع ما فيها من نسخ لاسمك ونصوصك، مرتبطة ببصمة مشفّرة لبريدك، ويراها المشرفون مع أي حساب آخر لك.`,
        `وبالبصمة نفسها يبقى حظر الآخرين لك ${RETAINED_BLOCK_DAYS} يومًا، ويبقى عدد عروضك على الإعلان إلى أن يُباع أو يُحذف.`,
        'تبقى بصمة مشفّرة لبريدك، لا يمكن استرجاعه منها، وأخرى لعنوان شبكتك نحو ساعة بعد طلب رمز الدخول، ويومًا بعد إدخال رمز خاطئ. وإن كان حسابك موقوفًا عند حذفه، أو أيّد مشرف بلاغًا عنك لاحقًا، فنحتفظ ببصمة مماثلة دائمًا لمنع التسجيل به مجددًا.',
      ],
    },
  ],
};
