import type { ReactNode } from 'react';
import { grouped, toggled } from '../../domain/lists';
import { nextBatch } from '../../domain/seats/plan';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { invitationWords as words, rankReasons, skipReasons } from '../../i18n/invitations';
import type { InvitationPlan } from '../../types/seats';
import { dotted } from '../../utils/labels';
import { Blank } from '../ui/Blank';
import { CheckRow } from '../ui/ChoiceRows';
import { Panel, Section } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { NameList } from './NameList';

/** Shown after the suggested players, so that nobody is ticked out of sight. */
const SPARE_ROWS = 6;

/** Who can be invited and why, best first, and then who is skipped and why. */
export function Candidates({ plan, value, onChange }: Binding<string[]> & { plan: InvitationPlan }): ReactNode {
  const t = useT();
  const lastId = nextBatch(plan).at(-1);
  const lastSuggested = plan.candidates.findIndex(({ playerId }) => playerId === lastId);
  return (
    <>
      {plan.candidates.length > 0 ? (
        <Section title={t(words.best, { room: plan.room })}>
          <NameList people={plan.candidates} shownAtFirst={lastSuggested + SPARE_ROWS}>
            {({ playerId, name, reasons }) => (
              <CheckRow
                key={playerId}
                leading={<Portrait name={name} />}
                title={name}
                subtitle={dotted(...reasons.map((reason) => t(rankReasons[reason])))}
                value={value.includes(playerId)}
                onChange={() => onChange(toggled(value, playerId))}
              />
            )}
          </NameList>
        </Section>
      ) : (
        <Blank icon="people-outline" title={t(words.nobodyTitle)} body={t(words.nobodyBody)} />
      )}
      {plan.skipped.length > 0 && (
        <Section title={t(words.skipped)}>
          <Panel>
            {[...grouped(plan.skipped, ({ reason }) => reason)].map(([reason, people]) => (
              <Column key={reason} gap="none">
                <Txt kind="chip">{dotted(t(skipReasons[reason]), String(people.length))}</Txt>
                <Txt kind="secondary">{people.map(({ name }) => name).join(', ')}</Txt>
              </Column>
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
