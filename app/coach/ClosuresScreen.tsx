import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ClosureRow } from '../../components/closures/ClosureRow';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel, Section } from '../../components/ui/Panel';
import { Screen } from '../../components/ui/Screen';
import { useCurrentClosures } from '../../hooks/useClosures';
import { useT } from '../../hooks/useT';
import { closureWords as words } from '../../i18n/closures';

export function ClosuresScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Screen
      title={t(words.title)}
      width="form"
      footer={
        <Button kind="lime" icon="add" label={t(words.closeDates)} onPress={() => navigation.navigate('CloseDates')} />
      }
    >
      <Loaded live={useCurrentClosures()}>
        {(closures) =>
          closures.length > 0 ? (
            <Section title={t(words.closed)} hint={t(words.closedHint)}>
              <RowPanel>
                {closures.map((closure) => (
                  <ClosureRow key={closure.id} closure={closure} />
                ))}
              </RowPanel>
            </Section>
          ) : (
            <Blank icon="rainy-outline" title={t(words.emptyTitle)} body={t(words.emptyBody)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
