import { formatNumber } from '@sikka/contract/format';
import { appLinks, pathOfLink, type Notification } from '@sikka/contract/notifications';
import { getOpenAppUrl, getShareUrl } from '@sikka/contract/share';
import type { Language } from '@sikka/contract/vocabulary';
import type { Mail } from '../core/mailer';
import { mailStrings } from './mailStrings';

const MAX_LISTED_NOTIFICATIONS = 20;

interface MailOptions {
  language: Language;
  publicUrl: string;
  unsubscribeUrl: string;
}

/** Mail clients open only web links, so a `sikka://` link goes through a page. */
const getWebUrl = ({ ad, link }: Notification, publicUrl: string) =>
  ad?.status === 'active' && link === appLinks.ad(ad.id)
    ? getShareUrl(publicUrl, ad.id)
    : getOpenAppUrl(publicUrl, pathOfLink(link));

/** Builds one e-mail from notifications that are sorted newest first. */
export function composeMail(
  notifications: [Notification, ...Notification[]],
  { language, publicUrl, unsubscribeUrl }: MailOptions,
): Omit<Mail, 'to'> {
  const strings = mailStrings[language];
  // A chat's title is only its sender's name, which alone could pass for a subject of Sikka's own.
  const getHeading = ({ kind, title }: Notification) =>
    kind === 'chat' ? strings.messageFrom(title) : title;

  const [newest, ...older] = notifications;
  const paragraphs = notifications
    .slice(0, MAX_LISTED_NOTIFICATIONS)
    .map(listed => [getHeading(listed), listed.body, getWebUrl(listed, publicUrl)].join('\n'));
  const unlistedCount = notifications.length - paragraphs.length;
  if (unlistedCount > 0) paragraphs.push(strings.moreInApp(formatNumber(unlistedCount)));

  return {
    subject:
      older.length > 0
        ? strings.subjectWithMore(getHeading(newest), formatNumber(older.length))
        : getHeading(newest),
    text: [...paragraphs, `${strings.footer}\n${unsubscribeUrl}`].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
