import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, usePalette } from '../../hooks/usePalette';
import { space, tint } from '../../theme/tokens';
import { Txt } from '../ui/Txt';
import type { BlockContent } from './gridModel';

interface BlockFaceProps {
  block: Omit<BlockContent, 'spokenLabel'>;
  height: number;
  /** For a narrow column. */
  dense?: boolean;
}

const LINE_HEIGHT = { dense: 13, roomy: 16 };
/** A block's size is its time, so its text cannot grow far. */
const TEXT = { kind: 'caption', maxFontSizeMultiplier: 1.2 } as const;

/** A tinted block with as many of its lines as fit. */
export function BlockFace({ block, height, dense }: BlockFaceProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { title, flag, look, selected } = block;
  const colour = block.colour ?? palette.muted;
  const lines = Math.floor((height - space.s) / LINE_HEIGHT[dense ? 'dense' : 'roomy']);
  const spare = lines - (flag ? 2 : 1);
  const detail = spare > 0 && !look && (dense ? (block.shortDetail ?? block.detail) : block.detail);
  const fill = { borderLeftColor: colour, backgroundColor: tint(colour, palette.isDark ? 0.22 : 0.3) };

  return (
    <View
      style={[
        styles.face,
        dense && styles.denseFace,
        lines < 2 && styles.oneLine,
        look ? styles[look] : [styles.solid, fill],
        selected && styles.selected,
      ]}
    >
      <Txt
        {...TEXT}
        tone={look === 'struck' ? 'muted' : 'text'}
        struck={look === 'struck'}
        numberOfLines={spare > (detail ? 1 : 0) && title.includes(' ') ? 2 : 1}
        style={[styles.title, dense && styles.denseText]}
      >
        {title}
      </Txt>
      {flag && (
        <Txt
          {...TEXT}
          tone={look ? flag.tone : 'onSignal'}
          numberOfLines={1}
          style={[
            styles.flag,
            dense && styles.denseFlag,
            !look && [styles.pill, { backgroundColor: palette[flag.tone] }],
          ]}
        >
          {flag.label}
        </Txt>
      )}
      {detail ? (
        <Txt {...TEXT} tone="text" numberOfLines={spare > 2 ? 2 : 1} style={dense && styles.denseText}>
          {detail}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = themed((palette) => ({
  face: {
    flex: 1,
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderRadius: space.s,
    paddingLeft: 6,
    paddingRight: space.xs,
    paddingVertical: 3,
  },
  denseFace: { borderRadius: 6, paddingLeft: 2, paddingRight: 0 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 0, borderRadius: 6 },
  solid: { borderLeftWidth: 3 },
  dashed: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.warning, backgroundColor: palette.background },
  struck: { backgroundColor: palette.card },
  selected: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: palette.accent, outlineOffset: -1 },
  title: { fontSize: 13, fontWeight: '700' },
  denseText: { fontSize: 10, lineHeight: LINE_HEIGHT.dense, letterSpacing: -0.2 },
  flag: { flexShrink: 0 },
  denseFlag: { fontSize: 9, lineHeight: LINE_HEIGHT.dense, letterSpacing: -0.6 },
  pill: { paddingHorizontal: 2, borderRadius: space.xs, fontWeight: '600' },
}));
