import { useEffectEvent, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions, type LayoutRectangle, type ScrollView, type ScrollViewProps } from 'react-native';
import { blockToReveal, DAY_MINUTES, LEAD_IN, openingMinute } from '../../domain/hourGrid';
import { MINUTE_HEIGHT, type GridBlock, type GridColumn } from './gridModel';

/** About what headers and tabs take of the window, until the grid has been measured. */
const CHROME_HEIGHT = 300;
/** A drag this near the top or the bottom scrolls the grid, by so many minutes at a time. */
const EDGE = { depth: 24, minutes: 10 };

export interface EdgeScroll {
  /** The minute at the top of the view. */
  topMinute(): number;
  /** Scrolls one step in a direction, if `pageY` is at or past that edge. */
  nudge(pageY: number, direction: number): void;
}

interface GridScroll {
  width: number;
  edges: EdgeScroll;
  scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/** Opens a grid near the present, and from then on scrolls it only to show what would otherwise be missed. */
export function useGridScroll(columns: GridColumn[], blocks: GridBlock[]): GridScroll {
  const ref = useRef<ScrollView>(null);
  const top = useRef(0);
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState<LayoutRectangle>();
  const [hasHadBlocks, setHasHadBlocks] = useState(blocks.length > 0);
  if (blocks.length > 0 && !hasHadBlocks) setHasHadBlocks(true);
  const minutesInView = (measured?.height ?? window.height - CHROME_HEIGHT) / MINUTE_HEIGHT;

  function scrollTo(minute: number): void {
    top.current = Math.max(0, minute);
    ref.current?.scrollTo({ y: top.current * MINUTE_HEIGHT, animated: false });
  }

  function nudge(pageY: number, direction: number): void {
    ref.current?.getNativeScrollRef()?.measure((_x, _y, _width, height, _left, viewTop) => {
      const fromEdge = direction < 0 ? pageY - viewTop : viewTop + height - pageY;
      const hasRoom = direction < 0 || top.current + minutesInView < DAY_MINUTES;
      if (fromEdge < EDGE.depth && hasRoom) scrollTo(top.current + direction * EDGE.minutes);
    });
  }

  const open = useEffectEvent(() =>
    scrollTo(openingMinute(blocks, minutesInView, columns.find(({ now }) => now)?.now)),
  );
  const reveal = useEffectEvent(() => {
    const block = blockToReveal(blocks, { from: top.current, to: top.current + minutesInView });
    if (block) scrollTo(block.from - LEAD_IN);
  });

  const isMeasured = measured !== undefined;
  const subject = [columns[0]?.key, columns.length, blocks.length > 0, blocks.find((one) => one.selected)?.id].join();
  useLayoutEffect(() => open(), [isMeasured, hasHadBlocks]);
  useLayoutEffect(() => reveal(), [measured, subject]);

  return {
    width: measured?.width ?? window.width,
    edges: { topMinute: () => top.current, nudge },
    scroller: {
      ref,
      // A screen under another one measures as nothing on the web, and cannot scroll until it is back.
      onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setMeasured(layout),
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        top.current = nativeEvent.contentOffset.y / MINUTE_HEIGHT;
      },
    },
  };
}
