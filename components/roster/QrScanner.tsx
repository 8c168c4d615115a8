import { CameraView } from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinTokenIn } from '../../domain/joinCodes';
import { hapticTick } from '../../hooks/device';
import { useScanner } from '../../hooks/useJoining';
import { themed } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { joinWords as words } from '../../i18n/joining';
import { corner } from '../../theme/tokens';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Note } from '../ui/Note';
import { Panel } from '../ui/Panel';

export function QrScanner({ onToken }: { onToken(token: string): void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { state, start, giveUp } = useScanner();
  const [sawForeignCode, setSawForeignCode] = useState(false);

  function read({ data }: { data: string }): void {
    const token = joinTokenIn(data);
    setSawForeignCode(token === null);
    if (token === null) return;
    hapticTick();
    onToken(token);
  }

  if (state === 'unavailable') return <Note tone="warning" icon="videocam-off-outline" text={t(words.noCamera)} />;
  if (state === 'off') {
    return (
      <Panel>
        <Blank icon="qr-code-outline" title={t(words.scanTitle)} body={t(words.scanBody)}>
          <Button kind="lime" icon="scan-outline" label={t(words.scan)} busy={start.busy} onPress={start.run} />
        </Blank>
      </Panel>
    );
  }
  return (
    <>
      <View style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={read}
          onMountError={giveUp}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.frame} />
      </View>
      <Note tone={sawForeignCode ? 'warning' : 'muted'} text={t(sawForeignCode ? words.foreignCode : words.aim)} />
    </>
  );
}

const useStyles = themed((palette) => ({
  viewfinder: {
    height: 320,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corner.l,
    backgroundColor: palette.inset,
  },
  frame: { width: 220, height: 220, borderWidth: 3, borderRadius: corner.l, borderColor: palette.lime },
}));
