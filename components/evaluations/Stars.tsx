import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hapticTick } from '../../hooks/device';
import type { Binding } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { evaluationWords as words } from '../../i18n/evaluations';
import { size } from '../../theme/tokens';
import { STARS } from '../../types/evaluations';
import { Icon } from '../ui/Icon';
import { Line } from '../ui/Stack';
import { Tap } from '../ui/Tap';

export function Stars({ value }: { value: number }): ReactNode {
  const t = useT();
  return (
    <Line accessible role="img" aria-label={t(words.stars, { count: value })} style={styles.shown}>
      {STARS.map((star) => (
        <Star key={star} size={16} filled={star <= value} />
      ))}
    </Line>
  );
}

interface StarInputProps extends Binding<number> {
  label: string;
  /** Shows faintly until there is a value. */
  previous?: number;
}

/** The value is 0 while unrated. Tapping the chosen star again takes the rating back. */
export function StarInput({ label, value, onChange, previous = 0 }: StarInputProps): ReactNode {
  const t = useT();

  function choose(star: number): void {
    hapticTick();
    onChange(star === value ? 0 : star);
  }

  return (
    <Line gap="none" role="radiogroup" aria-label={label}>
      {STARS.map((star) => {
        const stars = t(words.stars, { count: star });
        return (
          <Tap
            key={star}
            role="radio"
            aria-label={star === previous ? t(words.previously, { stars }) : stars}
            aria-checked={star === value}
            onPress={() => choose(star)}
            style={styles.target}
          >
            {!value && star <= previous && (
              <View style={styles.faint}>
                <Star size={28} filled />
              </View>
            )}
            <Star size={28} filled={star <= value} />
          </Tap>
        );
      })}
    </Line>
  );
}

function Star({ filled, size: side }: { filled: boolean; size: number }): ReactNode {
  return <Icon name={filled ? 'star' : 'star-outline'} size={side} tone={filled ? 'accent' : 'muted'} />;
}

const styles = StyleSheet.create({
  shown: { gap: 2 },
  target: { width: size.target, height: size.input, alignItems: 'center', justifyContent: 'center' },
  faint: { position: 'absolute', opacity: 0.28 },
});
