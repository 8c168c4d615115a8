import { accountMailWords as words } from '../../../i18n/accountMail';
import { guardianWords } from '../../../i18n/guardian';
import { translator } from '../../../i18n/translate';
import { CODE_LIMITS, type Account } from '../../../types/accounts';
import type { Mail } from '../../../types/adapters';
import type { Language, Phrase } from '../../../types/basics';
import { composeMail } from '../core/letter';

type Reader = { email: string; language: Language } & Partial<Pick<Account, 'name' | 'username'>>;

interface Draft {
  to?: string;
  subject: Phrase;
  paragraphs: Phrase[];
  code?: string;
  button?: { label: Phrase; url: string };
}

function letterFor(
  { email, language, name, username }: Reader,
  { to = email, subject, paragraphs, code, button }: Draft,
): Mail {
  const say = (phrase: Phrase): string =>
    translator(language)(phrase, { name, username, email, minutes: CODE_LIMITS.lifeMinutes });
  return composeMail({
    to,
    language,
    code,
    subject: say(subject),
    paragraphs: paragraphs.map(say),
    button: button && { label: say(button.label), url: button.url },
  });
}

export const verificationMail = (account: Account, code: string): Mail =>
  letterFor(account, { subject: words.codeSubject, paragraphs: [words.hello, words.verify, words.notYou], code });

export const emailChangedMail = (account: Account, email: string): Mail =>
  letterFor(
    { ...account, email },
    { to: account.email, subject: words.changedSubject, paragraphs: [words.hello, words.changed] },
  );

export const claimMail = (reader: Reader, code: string): Mail =>
  letterFor(reader, { subject: words.codeSubject, paragraphs: [words.claim, words.verify, words.notYou], code });

export const usernameMail = (reader: Reader, url: string): Mail =>
  letterFor(reader, {
    subject: words.usernameSubject,
    paragraphs: [...(reader.username ? [words.hello, words.username] : [words.noAccount]), words.notYou],
    button: { label: words.open, url },
  });

export const consentRequestMail = (child: Account, to: string, url: string, code: string): Mail =>
  letterFor(child, {
    to,
    subject: guardianWords.askTitle,
    paragraphs: [guardianWords.askBody, guardianWords.howToAnswer],
    code,
    button: { label: guardianWords.review, url },
  });

export const consentReceiptMail = (child: Account, to: string, url: string): Mail =>
  letterFor(child, {
    to,
    subject: guardianWords.givenTitle,
    paragraphs: [guardianWords.givenBody],
    button: { label: guardianWords.manage, url },
  });
