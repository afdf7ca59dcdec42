import { appLinks } from '@sikka/contract/notifications';
import { languages, type Language } from '@sikka/contract/vocabulary';
import type { Request, Response } from 'express';
import { renderTemplate } from './pages';
import { stylesheetHashSource } from './stylesheet';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${stylesheetHashSource}`,
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

interface MessagePage {
  title: string;
  text: string;
  /** With this, the button posts to the page's own address. Otherwise it opens `appLink`. */
  submitLabel?: string;
  appLink?: string;
}

export const getRequestLanguage = (request: Request): Language =>
  request.acceptsLanguages(...languages) === 'ar' ? 'ar' : 'en';

/** Sends a page with a title, a sentence and one button, for a link in an e-mail. */
export function sendMessagePage(response: Response, language: Language, page: MessagePage) {
  const { title, text, submitLabel, appLink = appLinks.home } = page;
  const data = { documentTitle: title, summary: text, submitLabel, appLink };
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
    .send(renderTemplate('message', language, data));
}
