import { useState, type ReactNode } from 'react';
import { trendsOf } from '../../domain/evaluations';
import { useEvaluations } from '../../hooks/useEvaluations';
import { useFormat } from '../../hooks/useFormat';
import { allLive } from '../../hooks/useLive';
import { useSkills } from '../../hooks/useSkills';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { progressWords as words } from '../../i18n/evaluations';
import type { Player } from '../../types/roster';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { EvaluationRow } from './EvaluationRow';
import { FrequencyRow } from './FrequencyRow';
import { ProgressPanel } from './ProgressPanel';

const SHOWN_AT_FIRST = 3;
const SHOWN_MORE = 20;

/** A profile's sections of charts, evaluations and frequency. */
export function ProfileProgress({ player }: { player: Player }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const live = allLive(useSkills(), useEvaluations(player.id, shown));
  const [skills = [], evaluations = []] = live.data ?? [];
  const levelChanges = player.levelHistory.map(({ name, at }) => ({ level: name, date: at }));
  const timeline = [...evaluations, ...levelChanges].sort((a, b) => b.date - a.date);

  return (
    <>
      <Section title={t(words.progress)}>
        <Loaded live={live} compact>
          {() => <ProgressPanel trends={trendsOf(skills, evaluations)} />}
        </Loaded>
      </Section>
      <Section title={t(words.evaluations)}>
        <RowPanel>
          <FrequencyRow player={player} />
          {timeline
            .slice(0, shown)
            .map((entry) =>
              'level' in entry ? (
                <Row
                  key={entry.date}
                  icon="podium-outline"
                  title={t(words.movedTo, { level: entry.level })}
                  subtitle={format.date(entry.date)}
                />
              ) : (
                <EvaluationRow key={entry.id} evaluation={entry} />
              ),
            )}
          {timeline.length > shown && (
            <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + SHOWN_MORE)} />
          )}
        </RowPanel>
      </Section>
    </>
  );
}
