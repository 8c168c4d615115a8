import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedWithMe } from '../../hooks/useEvaluations';
import { useFormat } from '../../hooks/useFormat';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { sharingWords as words } from '../../i18n/sharing';
import { space } from '../../theme/tokens';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { Stars } from './Stars';

const SHOWN_AT_FIRST = 3;
const SHOWN_MORE = 10;
const RATINGS_AT_A_GLANCE = 3;

/** The section of a player's Home that lists shared evaluations, with a glance at the latest. */
export function SharedEvaluations(): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const latest = useSharedWithMe(SHOWN_AT_FIRST + 1, true);
  const longer = useSharedWithMe(shown + 1, shown === SHOWN_AT_FIRST);
  if (latest.status !== 'failed' && !latest.data?.length) return null;

  return (
    <Section title={t(words.sharedWithMe)}>
      <Loaded live={longer.data ? longer : latest} compact>
        {(shared) => (
          <RowPanel>
            {shared.slice(0, shown).map(({ id, date, coachName, title, ratings }, index) => (
              <Fragment key={id}>
                <Row
                  title={t(words.evaluationOf, { date: format.date(date) })}
                  subtitle={dotted(coachName, title)}
                  onPress={() => navigation.navigate('SharedEvaluation', { evaluationId: id })}
                />
                {ratings.slice(0, index === 0 ? RATINGS_AT_A_GLANCE : 0).map(
                  (rating) =>
                    rating.stars !== null && (
                      <Line key={rating.id} style={styles.rating}>
                        <Txt grow>{rating.name}</Txt>
                        <Stars value={rating.stars} />
                      </Line>
                    ),
                )}
              </Fragment>
            ))}
            {shared.length > shown && (
              <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + SHOWN_MORE)} />
            )}
          </RowPanel>
        )}
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({ rating: { paddingBottom: space.m } });
