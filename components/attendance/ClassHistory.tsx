import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { isMarked } from '../../domain/attendance';
import { HISTORY_PAGE, usePlayerMarks } from '../../hooks/useAttendance';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { attendanceWords } from '../../i18n/attendance';
import { common } from '../../i18n/common';
import type { Player } from '../../types/roster';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { Note } from '../ui/Note';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { MarkBadge } from './MarkBadge';

const SHOWN_AT_FIRST = 5;

/** A profile's section of past classes and marks. */
export function ClassHistory({ player }: { player: Player }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const latest = usePlayerMarks(player);
  const longer = usePlayerMarks(player, Math.max(HISTORY_PAGE, shown + 1));
  const history = longer.data ? longer : latest;
  const mayHaveMore = !longer.data || longer.data.length > shown;

  return (
    <Section title={t(attendanceWords.history)}>
      <Loaded live={history} compact>
        {(marks) =>
          marks.some(isMarked) ? (
            <>
              <RowPanel>
                {marks
                  .slice(0, shown)
                  .filter(isMarked)
                  .map((mark) => (
                    <Row
                      key={mark.id}
                      title={format.day(mark.start)}
                      subtitle={mark.title}
                      trailing={<MarkBadge mark={mark} />}
                      onPress={() => navigation.navigate('ClassDetail', { sessionId: mark.sessionId })}
                    />
                  ))}
              </RowPanel>
              {mayHaveMore && (
                <Button
                  kind="link"
                  label={t(common.showMore)}
                  busy={longer.status === 'loading'}
                  onPress={() => setShown(shown + HISTORY_PAGE)}
                />
              )}
            </>
          ) : (
            <Note text={t(attendanceWords.noHistory)} />
          )
        }
      </Loaded>
    </Section>
  );
}
