import type { ReactNode } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { arrowsAlong, shortOfPeople } from '../../domain/board/arrows';
import type { Trail } from '../../domain/board/trails';
import { grouped } from '../../domain/lists';
import { itemColours } from '../../theme/court';
import type { BoardItem } from '../../types/library';

type Look = Pick<Trail, 'kind' | 'lob'>;

/** A run is a solid line, a shot is dashed and a lob is dotted. */
export function shaftLook({ kind, lob }: Look, weight: number): PathProps {
  const dashes = lob ? [0.02, 0.28] : [0.26, 0.26];
  return {
    stroke: itemColours[kind],
    strokeWidth: (lob ? 0.14 : 0.1) * weight,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: kind === 'ball' ? dashes.map((metres) => metres * weight) : undefined,
  };
}

/** Arrows for a court layer. Those that look alike are one shape, which keeps a busy step cheap to draw. */
export function Trails({ trails, items, weight }: { trails: Trail[]; items: BoardItem[]; weight: number }): ReactNode {
  return [...grouped(trails, ({ kind, lob }) => (lob ? 'lob' : kind))].map(([name, alike]) => {
    const look = shaftLook(alike[0] as Trail, weight);
    const { shafts, heads } = arrowsAlong(
      alike.map(({ line }) => shortOfPeople(line, items)),
      weight,
    );
    return (
      <G key={name}>
        <Path d={shafts} {...look} />
        <Path d={heads} fill={look.stroke} />
      </G>
    );
  });
}
