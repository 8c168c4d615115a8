import { useState, type ReactNode } from 'react';
import { toggled } from '../../domain/lists';
import { sortedByName } from '../../domain/text';
import type { Binding } from '../../hooks/useForm';
import { mapLive } from '../../hooks/useLive';
import { usePlayers } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { inviteRulesWords as words } from '../../i18n/inviteRules';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/ChoiceRows';
import { Loaded } from '../ui/Loaded';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { NameList } from './NameList';

export function ExcludedPlayers({ value, onChange, error }: Binding<string[]>): ReactNode {
  const t = useT();
  const [choosing, setChoosing] = useState(false);
  const roster = mapLive(usePlayers(), (players) => sortedByName(players.filter(({ archived }) => !archived)));
  const names = roster.data?.filter(({ id }) => value.includes(id)).map(({ name }) => name);
  const close = (): void => setChoosing(false);
  return (
    <Section title={t(words.excluded)}>
      <RowPanel>
        <Row
          title={t(words.neverInvite)}
          subtitle={error ?? (names?.length === 0 ? t(words.nobody) : names?.join(', '))}
          tone={error ? 'danger' : undefined}
          onPress={() => setChoosing(true)}
        />
      </RowPanel>
      {choosing && (
        <Sheet
          title={t(words.excluded)}
          onClose={close}
          footer={<Button kind="lime" label={t(common.done)} onPress={close} />}
        >
          <Loaded live={roster} compact>
            {(players) => (
              <NameList people={players}>
                {({ id, name }) => (
                  <CheckRow
                    key={id}
                    title={name}
                    value={value.includes(id)}
                    onChange={() => onChange(toggled(value, id))}
                  />
                )}
              </NameList>
            )}
          </Loaded>
        </Sheet>
      )}
    </Section>
  );
}
