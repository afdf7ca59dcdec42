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

/**
 * The `lang` parameter that a page's switch sets, or else the browser's language. `defaultLanguage`
 * is for a client that accepts any, such as a messenger that fetches a link's preview.
 */
export function getRequestLanguage(request: Request, defaultLanguage: Language = 'en'): Language {
  const findLanguage = (code: unknown) => languages.find(language => language === code);
  const accepted = request.acceptsLanguages(defaultLanguage, ...languages);
  return findLanguage(request.query.lang) ?? findLanguage(accepted) ?? 'en';
}

/** Sends a page with a title, a sentence and one button, for a link in an e-mail. */
export function sendMessagePage(response: Response, language: Language, page: MessagePage) {
  const { title, text, submitLabel, appLink = appLinks.home } = page;
  const data = { documentTitle: title, summary: text, submitLabel, appLink };
  response
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
    .send(renderTemplate('message', language, data));
}
