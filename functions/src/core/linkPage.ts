import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import { linkPageWords } from '../../../i18n/linkPage';
import { translator, type Translate } from '../../../i18n/translate';
import { LANGUAGES, type Language } from '../../../types/basics';
import { Refusal } from '../../../types/contract';
import type { PageLink } from '../../../types/core';
import type { Context, Tx } from './context';
import { brandedDocument, buttonStyle, markup, paragraph, type Html } from './html';
import { digest, randomToken } from './secrets';

export interface PageView {
  title: string;
  paragraphs: string[];
  bullets?: string[];
  /** The label of one text input, whose text reaches `act` as `typed`. */
  input?: string;
  /** The first is the main one. */
  buttons?: { action: string; label: string }[];
}

export interface Visit extends Context {
  /** The id of the record that the link is about. */
  subject: string;
  language: Language;
  t: Translate;
}

export interface LinkPage {
  /** Mail scanners open links, so this changes nothing. */
  view(visit: Visit): Promise<PageView>;
  /** A refusal that it throws is shown above the view. */
  act(pressed: { action: string; typed: string }, visit: Visit): Promise<PageView>;
}

/** Stores a single-purpose link and returns its address. */
export function createPageLink(tx: Tx, { settings }: Context, link: Omit<PageLink, 'id' | 'purgeAt'>): string {
  const token = randomToken();
  tx.set('pageLinks', { ...link, id: digest(token), purgeAt: new Date(link.expiresAt) });
  return `${settings.functionsOrigin}/page/${token}`;
}

const INPUT_STYLE =
  'display:block;box-sizing:border-box;width:100%;height:56px;margin:6px 0 8px;padding:0 16px;border:1px solid #55565A;border-radius:14px;font:inherit;font-size:20px';

const contentOf = ({ paragraphs, bullets, input, buttons }: PageView, problem?: string): Html =>
  markup`${problem && markup`<p role="alert" style="color:#C0271D;font-weight:600">${problem}</p>`}
${paragraphs.map(paragraph)}
${bullets && markup`<ul style="padding-left:20px">${bullets.map((bullet) => markup`<li>${bullet}</li>`)}</ul>`}
<form method="post">
${input && markup`<label style="font-weight:600">${input}<input name="typed" inputmode="numeric" autocomplete="one-time-code" style="${INPUT_STYLE}"></label>`}
${buttons?.map(({ action, label }, index) => markup`<button name="action" value="${action}" style="${buttonStyle(index === 0)}">${label}</button>`)}
</form>`;

const HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
};

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

export async function serveLinkPage(
  pages: Record<string, LinkPage>,
  request: Request,
  response: Response,
  context: Context,
): Promise<void> {
  const link = await context.db.get('pageLinks', digest(request.path.split('/').at(-1) ?? ''));
  const language = link?.language ?? ((request.acceptsLanguages(...LANGUAGES) || 'en') as Language);
  const t = translator(language);
  const send = (status: number, view: PageView, problem?: string): void => {
    response
      .status(status)
      .set(HEADERS)
      .send(brandedDocument(language, view.title, contentOf(view, problem)));
  };
  const sendGone = (): void =>
    send(410, { title: t(linkPageWords.goneTitle), paragraphs: [t(linkPageWords.goneBody)] });

  const page = link && link.expiresAt > context.now ? pages[link.purpose] : undefined;
  if (!link || !page) return sendGone();

  const visit = { ...context, subject: link.subject, language, t };
  const { action = '', typed = '' } = (request.body ?? {}) as Record<string, unknown>;
  const pressed = { action: String(action), typed: String(typed) };
  const outcome = request.method === 'POST' ? await page.act(pressed, visit).catch(asRefusal) : undefined;
  if (outcome && !(outcome instanceof Refusal)) return send(200, outcome);

  const view = await page.view(visit).catch(asRefusal);
  if (view instanceof Refusal) return sendGone();
  send(200, view, outcome && t(outcome.phrase, outcome.values));
}
