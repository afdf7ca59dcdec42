import { describeRequest } from '@sikka/contract/endpoint';
import { notificationEndpoints as endpoints } from '@sikka/contract/notifications';
import type { Response } from 'express';
import type { Db } from '../core/db';
import { keyedHash, readPermanentSecret, sameSecret } from '../core/secrets';
import type { Context } from '../feature';
import { route } from '../http/route';
import { getRequestLanguage, sendMessagePage } from '../share/messagePage';
import { mailStrings } from './mailStrings';
import { MAIL_SWITCH_NAMES, setSwitches, type MailSwitchName } from './switches';

export function createUnsubscribeToken(db: Db, userId: string, switchName: MailSwitchName) {
  const signature = keyedHash(readPermanentSecret(db), 'unsubscribe', `${userId} ${switchName}`);
  return `${userId}.${signature}`;
}

/** The link turns off one e-mail switch. It needs no sign-in and never expires. */
export function getUnsubscribeUrl(context: Context, userId: string, switchName: MailSwitchName) {
  const token = createUnsubscribeToken(context.db, userId, switchName);
  return context.settings.publicUrl + describeRequest(endpoints.unsubscribe, { token }).url;
}

export function createUnsubscribeRoutes(context: Context) {
  function verifyToken(token: string) {
    const [userId = ''] = token.split('.');
    const user = context.users.find(userId);
    const switchName = MAIL_SWITCH_NAMES.find(name =>
      sameSecret(token, createUnsubscribeToken(context.db, userId, name)),
    );
    return user && switchName && { user, switchName };
  }

  function sendInvalidLinkPage(response: Response) {
    const language = getRequestLanguage(response.req);
    const { invalidTitle, settingsHint } = mailStrings[language];
    sendMessagePage(response.status(404), language, { title: invalidTitle, text: settingsHint });
  }

  return [
    // Mail scanners follow links, so GET only asks for confirmation (RFC 8058).
    route(endpoints.unsubscribePage, ({ params, response }) => {
      const subscription = verifyToken(params.token);
      if (!subscription) return sendInvalidLinkPage(response);
      const { user, switchName } = subscription;
      const strings = mailStrings[user.language];
      sendMessagePage(response, user.language, {
        title: strings.confirmTitles[switchName],
        text: strings.confirmText,
        submitLabel: strings.confirmButton,
      });
    }),

    route(endpoints.unsubscribe, ({ params, response }) => {
      const subscription = verifyToken(params.token);
      if (!subscription) return sendInvalidLinkPage(response);
      const { user, switchName } = subscription;
      setSwitches(context, user.id, { [switchName]: false });
      const { doneTitle, settingsHint } = mailStrings[user.language];
      sendMessagePage(response, user.language, { title: doneTitle, text: settingsHint });
    }),
  ];
}
