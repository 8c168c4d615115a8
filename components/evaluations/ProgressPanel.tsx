import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeSinceFirst, latestStars } from '../../domain/evaluations';
import { useT } from '../../hooks/useT';
import { progressWords as words } from '../../i18n/evaluations';
import { skillWords } from '../../i18n/skills';
import { space } from '../../theme/tokens';
import type { SkillTrend } from '../../types/evaluations';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Row } from '../ui/Row';
import { changeLook } from './changeLook';
import { SkillChart } from './SkillChart';
import { Stars } from './Stars';

const SHOWN_AT_FIRST = 4;

/** Every rated skill with its latest stars. The one that is picked shows its chart. */
export function ProgressPanel({ trends }: { trends: SkillTrend[] }): ReactNode {
  const t = useT();
  const [pickedId, setPickedId] = useState<string>();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const picked = trends.find(({ id }) => id === pickedId) ?? trends[0];
  if (!picked) return <Note icon="trending-up-outline" text={t(words.noRatings)} />;

  return (
    <RowPanel>
      <View style={styles.chart}>
        <SkillChart trend={picked} />
      </View>
      <View role="radiogroup" aria-label={t(skillWords.title)}>
        {trends.slice(0, shown).map((trend) => (
          <Row
            key={trend.id}
            role="radio"
            aria-checked={trend === picked}
            selected={trend === picked}
            chevron={false}
            title={trend.name}
            value={changeLook(changeSinceFirst(trend)).text}
            trailing={<Stars value={latestStars(trend)} />}
            onPress={() => setPickedId(trend.id)}
          />
        ))}
      </View>
      {trends.length > shown && (
        <Button kind="link" label={t(words.allSkills, { count: trends.length })} onPress={() => setShown(Infinity)} />
      )}
    </RowPanel>
  );
}

const styles = StyleSheet.create({ chart: { paddingTop: space.l, paddingBottom: space.s } });
