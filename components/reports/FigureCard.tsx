import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../ui/Panel';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

interface FigureCardProps {
  label: string;
  figure: string;
  detail: string;
  /** Shares a line with another card, where there is room. */
  half?: boolean;
  children?: ReactNode;
}

export function FigureCard({ label, figure, detail, half, children }: FigureCardProps): ReactNode {
  return (
    <Panel role="group" aria-label={label} style={half ? styles.half : styles.whole}>
      <Column gap="xs">
        <Txt kind="label">{label}</Txt>
        <Txt kind={half ? 'title' : 'display'}>{figure}</Txt>
        <Txt kind="secondary">{detail}</Txt>
      </Column>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({ whole: { width: '100%' }, half: { flexGrow: 1, flexBasis: 150 } });
