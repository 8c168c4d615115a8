// A download of its own on the web. Whatever it shares with the rest of the app would join the sign-in download.
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryChart, VictoryLine, VictoryScatter } from 'victory-native';

interface StarPlotProps {
  /** Spaced evenly, so that two on one day stay apart. */
  stars: number[];
  /** By index into `stars`. */
  labels: Map<number, string>;
  width: number;
  height: number;
  colours: { line: string; grid: string; text: string };
  fontFamily?: string;
}

const PADDING = { top: 8, right: 0, bottom: 28, left: 20 };
/** Keeps the outer labels inside the chart. */
const END_GAP = 26;

export default function StarPlot({ stars, labels, width, height, colours, fontFamily }: StarPlotProps): ReactNode {
  const data = stars.map((y, x) => ({ x, y }));
  const last = stars.length - 1;
  const spacing = (width - PADDING.left - 2 * END_GAP) / Math.max(last, 1);
  const tickLabels = { fill: colours.text, fontSize: 12, fontFamily, padding: 8 };
  const axis = { stroke: 'none' };
  return (
    // Victory's own container takes over touches, so a profile could not be scrolled from its chart.
    <Svg width={width} height={height}>
      <VictoryChart
        standalone={false}
        width={width}
        height={height}
        padding={PADDING}
        domain={{ x: [-END_GAP / spacing, last + END_GAP / spacing], y: [0.7, 5.2] }}
      >
        <VictoryAxis
          dependentAxis
          offsetX={PADDING.left}
          tickValues={[1, 2, 3, 4, 5]}
          tickFormat={String}
          style={{ axis, tickLabels, grid: { stroke: colours.grid } }}
        />
        <VictoryAxis
          crossAxis={false}
          tickValues={[...labels.keys()]}
          tickFormat={(index: number) => labels.get(index) ?? ''}
          style={{ axis, tickLabels }}
        />
        {last > 0 && (
          <VictoryLine
            data={data}
            style={{ data: { stroke: colours.line, strokeWidth: 2.5, strokeLinejoin: 'round' } }}
          />
        )}
        <VictoryScatter data={data} size={spacing > 14 ? 4.5 : 2.2} style={{ data: { fill: colours.line } }} />
      </VictoryChart>
    </Svg>
  );
}
