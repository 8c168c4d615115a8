import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { adapters } from '../../hooks/device';
import { useOwnPhoto } from '../../hooks/useAccountSettings';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { ownProfileWords as words } from '../../i18n/accountSettings';
import { accountRoleNames } from '../../i18n/signUp';
import type { MediaStore } from '../../types/adapters';
import { dotted } from '../../utils/labels';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column, Line } from '../ui/Stack';
import { Txt } from '../ui/Txt';

function PhotoButtons({ media }: { media: MediaStore }): ReactNode {
  const t = useT();
  const { photoUrl } = useMe();
  const { pick, remove } = useOwnPhoto(media);
  return (
    <Line>
      <Button
        small
        grow
        icon="camera-outline"
        label={t(photoUrl ? words.changePhoto : words.addPhoto)}
        busy={pick.busy}
        onPress={pick.run}
      />
      {photoUrl ? <Button small grow kind="outline" label={t(words.removePhoto)} onPress={remove.run} /> : null}
    </Line>
  );
}

/** Who is signed in. The photo can be changed where there is a store to keep it in. */
export function OwnPortrait(): ReactNode {
  const t = useT();
  const { name, username, role, photoUrl } = useMe();
  const { accent } = usePalette();
  const { media } = adapters();
  return (
    <Panel>
      <Line gap="l">
        <Portrait name={name} photoUrl={photoUrl} ring={accent} diameter={72} />
        <Column gap="xs" grow>
          <Txt kind="title" numberOfLines={2}>
            {name}
          </Txt>
          <Txt kind="secondary">{dotted(`@${username}`, t(accountRoleNames[role]))}</Txt>
        </Column>
      </Line>
      {media && <PhotoButtons media={media} />}
    </Panel>
  );
}
