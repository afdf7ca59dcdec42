import type { AdCard } from '@sikka/contract/ads';
import { adTitle } from '@sikka/contract/adTitle';
import { addBidiControls } from '@sikka/contract/bidi';
import type { Make } from '@sikka/contract/catalogue';
import { formatAed, formatNumber } from '@sikka/contract/format';
import { appLinks, type Notification } from '@sikka/contract/notifications';
import { searchLine } from '@sikka/contract/searchWords';
import { languageOfText } from '@sikka/contract/textLanguage';
import { formatUaeDateTime } from '@sikka/contract/uaeTime';
import type { Notice, NotificationRow } from './notice';
import { phrases } from './phrases';

// Push services refuse a large payload, and a tray shows two lines.
const LONGEST_LINE = 140;

function shortened(text: string) {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, LONGEST_LINE).join('') + (letters.length > LONGEST_LINE ? '…' : '');
}

interface Facts extends NotificationRow {
  ad: AdCard | null;
  personName: string;
}

/** A notice in its reader's language, with the link that it opens. */
export function wordingOf(
  notice: Notice,
  { userId, language, ad, personName, messageKind, messageBody, adsLeft }: Facts,
  makes: Make[],
): Pick<Notification, 'title' | 'body' | 'link'> {
  const say = phrases[language];
  const aed = (price: number) => formatAed(price, language);
  const adName = ad && adTitle(ad, language);
  const offer = [adName, !!ad?.priceAed && aed(ad.priceAed)];

  function formatLine(text: string) {
    // A chat notification is a name and a message, which need not be in the reader's language.
    const isRtl = (notice.kind === 'chat' ? languageOfText(text) : language) === 'ar';
    return addBidiControls(shortened(text), isRtl);
  }

  const saying = (
    title: string,
    details: (string | null | false)[],
    link = ad ? appLinks.ad(ad.id) : appLinks.profile,
  ) => ({
    title: formatLine(title),
    body: formatLine(details.filter(Boolean).join(' · ')),
    link,
  });

  switch (notice.kind) {
    case 'alert':
      return saying(say.match(searchLine(notice.search, language, makes, personName)), offer);
    case 'summary':
      return saying(
        say.summary(formatNumber(adsLeft)),
        [searchLine(notice.search, language, makes, personName)],
        appLinks.results(notice.search),
      );
    case 'follow':
      return saying(say.newAd(personName), offer);
    case 'priceDrop': {
      const { fromAed, toAed } = notice;
      return saying(say.priceDrop(aed(fromAed - toAed)), [adName, aed(toAed)]);
    }
    case 'chat':
      return saying(
        personName,
        [messageKind && messageKind !== 'text' ? say.sent[messageKind] : messageBody],
        appLinks.chat(notice.conversationId),
      );
    case 'viewingReminder':
      return saying(
        say.viewingReminder,
        [adName, formatUaeDateTime(notice.startsAt, language)],
        appLinks.chat(notice.chatId),
      );
    case 'availableAgain':
      return saying(say.availableAgain, offer, appLinks.chat(notice.chatId));
    case 'partnerHidden':
      return saying(say.partnerHidden(personName), [say.sendNothing], appLinks.chat(notice.chatId));
    case 'licence':
      return notice.rejectionReason === null
        ? saying(say.licence.approved, [say.licence.badgeShown], appLinks.licence)
        : saying(say.licence.rejected, [notice.rejectionReason], appLinks.licence);
    case 'unconfirmedAds': {
      const { stage, adCount } = notice;
      const { title, body } = say.unconfirmedAds[stage][adCount === 1 ? 'one' : 'several'];
      const link = appLinks.myAds(stage === 'paused' ? 'paused' : 'active');
      return saying(title, [adName ?? say.adCount(formatNumber(adCount)), body], link);
    }
    case 'reviewInvitation':
      return saying(
        say.reviewInvitation,
        [adName, say.reviewSeller(personName)],
        appLinks.writeReview(notice.senderId),
      );
    case 'review':
      return saying(say.newReview(personName), [say.replyHint], appLinks.reviews(userId));
    case 'moderation': {
      const { action, targetType, reason } = notice;
      const details = [adName, action === 'hide' ? reason : say.visibleAgain];
      return saying(say[action][targetType], details);
    }
  }
}
