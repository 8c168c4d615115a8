import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage, useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { reportWords as words } from '../../i18n/reports';
import type { PlainDate } from '../../types/basics';
import type { MonthGlance, Ratio } from '../../types/reports';
import { decimalHours } from '../../utils/hours';
import { dotted } from '../../utils/labels';
import { formatMoney } from '../../utils/money';
import { Line } from '../ui/Stack';
import { DailyHours } from './DailyHours';
import { FigureCard } from './FigureCard';
import { MarkShares } from './MarkShares';

export function MonthCards({ month, glance }: { month: PlainDate; glance: MonthGlance }): ReactNode {
  const { minutes, minutesTaught, minutesByDay, classes, canceled, seats, attendance, marks, money } = glance;
  const t = useT();
  const language = useLanguage();
  const isUnderWay = minutesTaught > 0 && minutesTaught < minutes;
  const shareOf = ({ part, whole }: Ratio): { figure: string; detail: string } => ({
    figure: whole > 0 ? t(words.percent, { percent: Math.round((100 * part) / whole) }) : '–',
    detail: t(words.partOf, { part, whole }),
  });

  return (
    <Line wrap gap="m" style={styles.cards}>
      <FigureCard
        label={t(words.hours)}
        figure={`${decimalHours(minutes, language)} h`}
        detail={dotted(
          t(words.classCount, { count: classes }),
          canceled > 0 && t(words.canceledCount, { count: canceled }),
          isUnderWay && t(words.taughtSoFar, { hours: decimalHours(minutesTaught, language) }),
        )}
      >
        <DailyHours month={month} minutesByDay={minutesByDay} />
      </FigureCard>
      <FigureCard half={Boolean(money)} label={t(words.seatsFilled)} {...shareOf(seats)} />
      {money && (
        <FigureCard
          half
          label={t(words.money)}
          figure={formatMoney(money.amount, money.currency, language)}
          detail={t(words.paymentCount, { count: money.payments })}
        />
      )}
      {attendance.whole > 0 ? (
        <FigureCard label={t(attendanceWords.title)} {...shareOf(attendance)}>
          <MarkShares marks={marks} />
        </FigureCard>
      ) : (
        <FigureCard label={t(attendanceWords.title)} figure="–" detail={t(words.nothingMarked)} />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({ cards: { alignItems: 'stretch' } });
