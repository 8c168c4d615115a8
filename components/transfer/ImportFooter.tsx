import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportSaving } from '../../hooks/useImport';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { importWords as words } from '../../i18n/importing';
import { corner } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FailureNote } from '../ui/Note';

interface ImportFooterProps {
  total: number;
  saving: ImportSaving;
  /** A correction is on its way. */
  busy: boolean;
  /** A question is still open. */
  blocked: boolean;
}

export function ImportFooter({ total, saving, busy, blocked }: ImportFooterProps): ReactNode {
  const t = useT();
  const styles = useStyles();
  const done = saving.savedCount;
  const progress = t(words.progress, { done, total });
  return (
    <>
      <FailureNote failure={saving.failure} />
      {saving.busy && (
        <View
          role="progressbar"
          aria-label={progress}
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * done) / total}%` }]} />
        </View>
      )}
      <Button
        kind="lime"
        label={saving.busy ? progress : t(words.confirm, { count: total })}
        disabled={blocked || total === 0}
        busy={busy || saving.busy}
        onPress={saving.run}
      />
    </>
  );
}

const useStyles = themed((palette) => ({
  track: { overflow: 'hidden', borderRadius: corner.pill, backgroundColor: palette.inset },
  bar: { height: 6, backgroundColor: palette.accent },
}));
