import type { ReactNode } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { courtColours, itemColours } from '../../theme/court';
import { fontFamily } from '../../theme/tokens';
import type { ItemKind } from '../../types/library';

const { ink, line } = courtColours;

function shapeOf(kind: ItemKind, letter: string): ReactNode {
  const fill = itemColours[kind];
  const disc = <Circle cx={20} cy={20} r={19} fill={fill} stroke={ink} strokeWidth={2} />;
  switch (kind) {
    case 'ball':
      return (
        <>
          {disc}
          <Path d="M8 6Q21 20 8 34M32 6Q19 20 32 34" fill="none" stroke={ink} strokeOpacity={0.4} strokeWidth={2} />
        </>
      );
    case 'cone':
      return <Path d="M17 2H23L33 32H38V38H2V32H7Z" fill={fill} stroke={ink} strokeWidth={2} strokeLinejoin="round" />;
    case 'basket':
      return (
        <>
          {[11, 29, 20].map((cx) => (
            <Circle key={cx} cx={cx} cy={cx === 20 ? 8 : 11} r={6} fill={fill} stroke={ink} strokeWidth={1.5} />
          ))}
          <Path d="M2 13H38L33 38H7Z" fill={ink} stroke={line} strokeWidth={2.5} strokeLinejoin="round" />
          <Path d="M14 13L16 38M26 13L24 38M5 25H35" stroke={line} strokeWidth={1.5} />
        </>
      );
    case 'coach':
      return (
        <>
          {disc}
          <Path d="M8 25A10 12 0 0 1 28 22L35 25V27H8Z" fill={ink} />
        </>
      );
    default:
      return (
        <>
          {disc}
          <Text x={20} y={27.5} textAnchor="middle" fontFamily={fontFamily} fontSize={21} fontWeight="800" fill={ink}>
            {letter}
          </Text>
        </>
      );
  }
}

/** A player is a lettered disc, and the coach wears a cap. */
export function PieceFace({ kind, letter, size }: { kind: ItemKind; letter: string; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      {shapeOf(kind, letter)}
    </Svg>
  );
}
