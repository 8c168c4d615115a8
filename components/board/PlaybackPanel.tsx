import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../hooks/usePalette';
import type { Playback } from '../../hooks/usePlayback';
import { useLanguage, useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { boardWords as words } from '../../i18n/board';
import { corner, size, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Txt } from '../ui/Txt';
import { Scrubber } from './Scrubber';

const SPEEDS = [0.5, 1, 2];

interface PlaybackPanelProps {
  playback: Playback;
  onFullScreen?(): void;
  /** The children need the scrubber's line too, on a phone. */
  crowded?: boolean;
  /** Above the controls, such as the step's caption. */
  children: ReactNode;
}

export function PlaybackPanel({ playback, onFullScreen, crowded, children }: PlaybackPanelProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const styles = useStyles();
  const wide = useWide();
  const { speed, loops } = playback;
  const toggle = playback.mode === 'playing' ? 'pause' : 'play';

  const timeline = (
    <Line gap="none" grow={wide}>
      <Scrubber playback={playback} />
      <Tap
        role="switch"
        aria-label={t(words.loop)}
        aria-checked={loops}
        onPress={() => playback.setLoops(!loops)}
        style={styles.target}
      >
        <View style={[styles.pill, loops && styles.on]}>
          <Icon name="repeat" size={21} tone={loops ? 'accent' : 'muted'} />
        </View>
      </Tap>
      {onFullScreen && (
        <IconButton kind="bare" icon="expand-outline" tone="muted" label={t(words.fullScreen)} onPress={onFullScreen} />
      )}
    </Line>
  );

  return (
    <Panel style={styles.panel}>
      {children}
      {!wide && !crowded && timeline}
      <Line gap={wide ? 'l' : 'none'} style={styles.controls}>
        <Line>
          <IconButton icon="play-skip-back" label={t(words.previousStep)} onPress={playback.stepBack} />
          <IconButton kind="lime" icon={toggle} label={t(words[toggle])} onPress={playback[toggle]} />
          <IconButton icon="play-skip-forward" label={t(words.nextStep)} onPress={playback.stepForward} />
        </Line>
        {wide && timeline}
        <Line gap="none" role="radiogroup" aria-label={t(words.speed)}>
          {SPEEDS.map((option) => (
            <Tap
              key={option}
              role="radio"
              aria-checked={option === speed}
              onPress={() => playback.setSpeed(option)}
              style={styles.target}
            >
              <View style={[styles.pill, option === speed && styles.on]}>
                <Txt kind="chip" tone={option === speed ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>
                  {`${option.toLocaleString(language)}×`}
                </Txt>
              </View>
            </Tap>
          ))}
        </Line>
      </Line>
    </Panel>
  );
}

const useStyles = themed((palette) => ({
  panel: { gap: 0, paddingHorizontal: space.m, paddingTop: 6, paddingBottom: 10 },
  controls: { justifyContent: 'space-between', marginTop: space.xs },
  target: { minWidth: size.target, minHeight: size.target, justifyContent: 'center', borderRadius: corner.pill },
  pill: { minHeight: 34, alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  on: { backgroundColor: palette.border },
}));
