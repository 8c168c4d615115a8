import type { ReactNode } from 'react';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { RowPanel } from '../../components/ui/Panel';
import { Portrait } from '../../components/ui/Portrait';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Txt } from '../../components/ui/Txt';
import { useUnblock } from '../../hooks/useModeration';
import { useT } from '../../hooks/useT';
import { useBlocks } from '../../hooks/useThreads';
import { moderationWords as words } from '../../i18n/messages';
import type { Block } from '../../types/messages';

export function BlocksScreen(): ReactNode {
  const t = useT();
  const blocks = useBlocks();
  const unblock = useUnblock();

  const renderBlock = ({ id, blockedId, name, username }: Block): ReactNode => (
    <Row
      key={id}
      leading={<Portrait name={name} />}
      title={name}
      subtitle={`@${username}`}
      controls={
        <Button
          small
          label={t(words.unblock)}
          spokenLabel={t(words.unblockNamed, { name })}
          onPress={() => unblock.run(blockedId)}
        />
      }
    />
  );

  return (
    <Screen title={t(words.blocked)} width="form">
      <Loaded live={blocks}>
        {(all) =>
          all.length > 0 ? (
            <>
              <Txt kind="secondary">{t(words.blockEffect)}</Txt>
              <RowPanel>{all.map(renderBlock)}</RowPanel>
            </>
          ) : (
            <Blank icon="ban-outline" title={t(words.noBlocks)} body={t(words.blockEffect)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
