import { lazy, Suspense, useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeSinceFirst, labelledPoints } from '../../domain/evaluations';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { evaluationWords, progressWords as words } from '../../i18n/evaluations';
import { fontFamily } from '../../theme/tokens';
import { DAY, HOUR } from '../../types/basics';
import type { SkillTrend } from '../../types/evaluations';
import { Note } from '../ui/Note';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { changeLook } from './changeLook';

const HEIGHT = 160;
const LABEL_WIDTH = 68;
/** Further back than this, a day and a month could be read as the wrong year's. */
const NEEDS_YEAR = 300 * DAY;

function PlotMissing(): ReactNode {
  return <Note icon="cloud-offline-outline" text={useT()(words.chartMissing)} />;
}

const StarPlot = lazy(() => import('./StarPlot').catch(() => ({ default: PlotMissing })));

/** One skill's stars over time, and how far they have moved. */
export function SkillChart({ trend }: { trend: SkillTrend }): ReactNode {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  const now = useNow(HOUR);
  const [measured, setMeasured] = useState(0);
  // The rest of the screen paints first.
  const width = useDeferredValue(measured);

  const { name, points } = trend;
  const since = points[0]?.date ?? now;
  const isOld = now - since > NEEDS_YEAR;
  const { text: change, tone } = changeLook(changeSinceFirst(trend));
  const movement = t(change ? words.changeSince : words.sameSince, {
    change,
    date: format.show(since, isOld ? 'D MMM YYYY' : 'D MMM'),
  });
  const spoken = points.map(({ date, stars }) => `${format.date(date)}: ${t(evaluationWords.stars, { count: stars })}`);
  const labels = labelledPoints(points.length, Math.floor(width / LABEL_WIDTH)).map(
    (index) => [index, format.show(points[index]?.date ?? since, isOld ? 'MMM ’YY' : 'D MMM')] as const,
  );

  return (
    <Column gap="s">
      <Line wrap>
        <Txt kind="strong" grow>
          {name}
        </Txt>
        <Txt kind="secondary" tone={tone}>
          {points.length > 1 ? movement : t(words.firstRating)}
        </Txt>
      </Line>
      <View
        accessible
        role="img"
        aria-label={`${name}. ${spoken.join('; ')}`}
        onLayout={({ nativeEvent }) => setMeasured(Math.floor(nativeEvent.layout.width))}
        style={styles.frame}
      >
        <View aria-hidden style={styles.plot}>
          <Suspense>
            {width > 0 && (
              <StarPlot
                stars={points.map(({ stars }) => stars)}
                labels={new Map(labels)}
                width={width}
                height={HEIGHT}
                colours={{ line: palette.accent, grid: palette.inset, text: palette.muted }}
                fontFamily={fontFamily}
              />
            )}
          </Suspense>
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  // Victory would otherwise take the touch that scrolls the screen.
  plot: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
