import type { Mail } from '../../../types/adapters';
import type { Language } from '../../../types/basics';
import { brandedDocument, buttonStyle, markup, paragraph } from './html';

interface Link {
  label: string;
  url: string;
}

export interface Letter {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  code?: string;
  button?: Link;
  /** A small link at the foot, such as the one that stops mail. */
  footer?: Link;
}

/** Gives a letter its text and HTML parts. */
export function composeMail({ to, language, subject, paragraphs, code, button, footer }: Letter): Mail {
  const links = [button, footer].map((link) => link && `${link.label}: ${link.url}`);
  const content = markup`${paragraphs.map(paragraph)}
${code && markup`<p style="font-size:32px;font-weight:800;letter-spacing:6px">${code}</p>`}
${button && markup`<a href="${button.url}" style="${buttonStyle(true)}">${button.label}</a>`}
${footer && markup`<p style="margin:24px 0 0;font-size:13px"><a href="${footer.url}" style="color:#55565A">${footer.label}</a></p>`}`;
  return {
    to,
    subject: subject.replace(/\s+/g, ' '),
    text: [...paragraphs, code, ...links, 'Canasto'].filter(Boolean).join('\n\n'),
    html: brandedDocument(language, subject, content),
  };
}
