import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { COURT } from '../../domain/board/court';
import { transformOf, type Projection } from '../../domain/board/projection';
import { courtColours } from '../../theme/court';

const { width, length, net, farServiceLine, nearServiceLine, centreLineOverrun, sideGlass } = COURT;
const WALL = 0.2;
const DOOR = 0.9;
/** The walls stand just outside the floor. */
const [LEFT, RIGHT, FAR, NEAR] = [-WALL / 2, width + WALL / 2, -WALL / 2, length + WALL / 2];

const LINES = `M0 ${farServiceLine}H${width}M0 ${nearServiceLine}H${width}M${width / 2} ${farServiceLine - centreLineOverrun}V${nearServiceLine + centreLineOverrun}`;
const GLASS = `M${LEFT} ${sideGlass}V${FAR}H${RIGHT}V${sideGlass}M${LEFT} ${length - sideGlass}V${NEAR}H${RIGHT}V${length - sideGlass}`;
const MESH = [LEFT, RIGHT]
  .map((x) => `M${x} ${sideGlass}V${net - DOOR}M${x} ${length - sideGlass}V${net + DOOR}`)
  .join('');
const NET = `M${-WALL} ${net}H${width + WALL}`;

interface LayerProps {
  projection: Projection;
  /** SVG shapes, in metres. */
  children?: ReactNode;
}

/** A sheet that covers the court. Whatever changes often gets its own, so that the others are not drawn again. */
export function CourtLayer({ projection, children }: LayerProps): ReactNode {
  return (
    <Svg aria-hidden width={projection.width} height={projection.height} style={styles.layer}>
      <G transform={transformOf(projection)} fill="none">
        {children}
      </G>
    </Svg>
  );
}

/** The floor, lines, walls and net, true to scale. */
export function CourtDrawing({ projection, children }: LayerProps): ReactNode {
  return (
    <CourtLayer projection={projection}>
      <Rect width={width} height={length} fill={courtColours.turf} />
      <Path d={LINES} stroke={courtColours.line} strokeWidth={Math.max(0.05, 0.5 / projection.scale)} />
      <Path d={GLASS} stroke={courtColours.glass} strokeWidth={WALL} />
      <Path d={MESH} stroke={courtColours.mesh} strokeWidth={WALL} strokeDasharray={[0.14, 0.1]} />
      <Path d={NET} stroke={courtColours.ink} strokeOpacity={0.3} strokeWidth={0.26} strokeLinecap="round" />
      <Path d={NET} stroke={courtColours.line} strokeWidth={Math.max(0.14, 1 / projection.scale)} />
      {children}
    </CourtLayer>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
