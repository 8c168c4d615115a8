import { accountRefusals } from '../../../i18n/accountRefusals';
import { guardianWords as words, storedAboutChild } from '../../../i18n/guardian';
import { refusals } from '../../../i18n/problems';
import { WAITING_DAYS } from '../../../types/accounts';
import type { Phrase } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { credential } from '../../../types/signUp';
import type { LinkPage, PageView, Visit } from '../core/linkPage';
import { askGuardian, giveConsent, refuseConsent } from './consent';

type Answer = 'consent' | 'decline' | 'newCode' | 'withdraw';

const STAGES = {
  asked: { title: words.askTitle, body: words.askBody, answers: ['consent', 'newCode', 'decline'] },
  given: { title: words.givenTitle, body: words.givenBody, answers: ['withdraw'] },
  refused: { title: words.closedTitle, body: words.closedBody, answers: ['consent', 'newCode'] },
} satisfies Record<string, { title: Phrase; body: Phrase; answers: Answer[] }>;

async function view({ db, subject, t }: Visit): Promise<PageView> {
  const { name, email, status, consentAt, guardianAnswer } = await db.need('users', subject);
  if (status === 'closing') throw refusal(refusals, 'notFound');
  const { title, body, answers } = STAGES[consentAt ? 'given' : guardianAnswer ? 'refused' : 'asked'];
  return {
    title: t(title, { name }),
    paragraphs: [t(body, { name, email, days: WAITING_DAYS.consent }), t(words.whatIsStored)],
    bullets: Object.values(storedAboutChild).map((phrase) => t(phrase)),
    input: consentAt ? undefined : t(words.codeLabel),
    buttons: answers.map((action) => ({ action, label: t(words[action]) })),
  };
}

/** The link proves the guardian's mailbox, so only consent, which opens the account, also needs a code. */
export const guardianPage: LinkPage = {
  view,
  async act({ action, typed }, visit) {
    const child = await visit.db.need('users', visit.subject);
    if (action === 'decline' || action === 'withdraw') await refuseConsent(visit, child.id);
    if (action === 'consent' && !child.consentAt) {
      if (!credential.code().isValidSync(typed)) throw refusal(accountRefusals, 'codeMissing');
      await giveConsent(visit, child, typed);
    }
    if (action === 'newCode' && !child.consentAt) {
      await askGuardian(visit, child);
      return { ...(await view(visit)), title: visit.t(words.codeSent) };
    }
    return view(visit);
  },
};
