import escapeHtml from 'escape-html';
import type { Language } from '../../../types/basics';

/** Markup that is already safe. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = string | Html | undefined | false | Part[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return part instanceof Html ? part.markup : escapeHtml(part || '');
}

/** A template in which every value stays text. */
export const markup = (fixed: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(String.raw({ raw: fixed }, ...parts.map(markupOf)));

export const buttonStyle = (primary: boolean): string =>
  `display:inline-block;margin:8px 8px 0 0;padding:15px 24px;border:0;border-radius:20px;font:inherit;font-weight:700;` +
  `text-decoration:none;cursor:pointer;color:#0A0A0A;background:${primary ? '#D4FF44' : '#E9EBE3'}`;

export const paragraph = (text: string): Html => markup`<p style="white-space:pre-line">${text}</p>`;

/** The branded frame of every email and link page. Styles are inline because mail clients drop the rest. */
export const brandedDocument = (language: Language, title: string, content: Html): string =>
  markup`<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,"><title>${title}</title></head>
<body style="margin:0;padding:24px 16px;background:#F4F5F0;color:#0A0A0A;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Inter,Arial,sans-serif">
<div role="main" style="max-width:520px;margin:0 auto;border-radius:20px;overflow:hidden;background:#FFFFFF;overflow-wrap:anywhere">
<div style="padding:18px 24px;background:#080808;color:#D4FF44;font-size:24px;font-weight:800">Canasto</div>
<div style="padding:24px"><h1 style="margin:0;font-size:24px;line-height:1.2;font-weight:800">${title}</h1>${content}</div>
</div>
</body>
</html>`.markup;
