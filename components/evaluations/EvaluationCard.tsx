import { useState, type ReactNode } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { progressWords } from '../../i18n/evaluations';
import { space } from '../../theme/tokens';
import type { EvaluationView } from '../../types/evaluations';
import { dotted } from '../../utils/labels';
import { PickOne } from '../ui/Choices';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { SkillChart } from './SkillChart';
import { Stars } from './Stars';

/** An evaluation as its player sees it, and as the coach previews it. */
export function EvaluationCard({ view }: { view: EvaluationView }): ReactNode {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const [chartedId, setChartedId] = useState<string>();
  const charted = view.trends.find(({ id }) => id === chartedId) ?? view.trends[0];

  return (
    <Column>
      <Panel>
        <Line gap="m">
          <Portrait name={view.coachName} />
          <Column gap="none" grow>
            <Txt kind="section">{view.coachName}</Txt>
            <Txt kind="secondary">{dotted(format.date(view.date), view.title)}</Txt>
          </Column>
        </Line>
        {view.summary ? <Txt>{view.summary}</Txt> : null}
        {view.ratings.map(({ id, name, stars, note }) => (
          <Column key={id} gap="xs" style={styles.rating}>
            <Line>
              <Txt kind="strong" grow>
                {name}
              </Txt>
              {stars ? <Stars value={stars} /> : null}
            </Line>
            {note ? <Txt kind="secondary">{note}</Txt> : null}
          </Column>
        ))}
      </Panel>
      {charted && (
        <Panel>
          {view.trends.length > 1 && (
            <PickOne
              label={t(progressWords.progress)}
              options={view.trends.map(({ id, name }) => ({ value: id, label: name }))}
              value={charted.id}
              onChange={setChartedId}
            />
          )}
          <SkillChart trend={charted} />
        </Panel>
      )}
    </Column>
  );
}

const useStyles = themed((palette) => ({
  rating: { paddingTop: space.m, borderTopWidth: 1, borderTopColor: palette.inset },
}));
