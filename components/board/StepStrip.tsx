import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../hooks/useT';
import { boardWords } from '../../i18n/board';
import { Chip } from '../ui/Chip';
import { Line } from '../ui/Stack';

interface StepStripProps {
  count: number;
  current: number;
  onPick(index: number): void;
}

/** A chip for each step, scrolled so that the current one is in view. */
export function StepStrip({ count, current, onPick }: StepStripProps): ReactNode {
  const t = useT();
  const strip = useRef<ScrollView>(null);
  const [length, setLength] = useState(0);
  useEffect(() => {
    strip.current?.scrollTo({ x: (Math.max(0, current - 1) * length) / count, animated: false });
  }, [current, count, length]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(width) => setLength(width)}
      style={styles.strip}
    >
      <Line role="radiogroup" aria-label={t(boardWords.steps)}>
        {Array.from({ length: count }, (_, index) => (
          <Chip
            key={index}
            single
            label={t(boardWords.step, { number: index + 1 })}
            selected={index === current}
            onPress={() => onPick(index)}
          />
        ))}
      </Line>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 } });
