import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';

import { space } from '@/constants/theme';

import { Controls } from './Controls';
import { layOut, pageAt, ZOOM, type Frame } from './layout';
import { Page } from './Page';
import { CONTROLS_HEIGHT, styles } from './styles';
import type { Paper, ViewerProps } from './types';
import { usePinch, type Point } from './usePinch';

interface PagesProps extends ViewerProps {
  paper: Paper;
  /** Stands in for the shape of each page that has not been read yet. */
  firstShape: number;
}

/** A scrolling column in which only the pages on screen, and their near neighbours, exist. */
export function Pages({ paper, firstShape, isPreview, words, onProblem }: PagesProps): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const anchor = useRef({ across: 0, down: 0, at: { x: 0, y: 0 } });
  const [frame, setFrame] = useState<Frame>({ width: 0, height: 0 });
  const [scrolled, setScrolled] = useState(0);
  const [zoom, setZoom] = useState(ZOOM.least);
  const [turns, setTurns] = useState(0);
  const [shapes, setShapes] = useState(() => Array<number>(isPreview ? 1 : paper.sheetCount).fill(firstShape));

  const turned = turns % 2 ? shapes.map((shape) => 1 / shape) : shapes;
  const layout = layOut(turned, frame, zoom, isPreview ? 0 : space.sm, isPreview ? 0 : CONTROLS_HEIGHT);
  const first = pageAt(layout, scrolled - frame.height / 2);
  const last = pageAt(layout, scrolled + frame.height * 1.5);
  // The point that names the current page slides down the frame, so that the first and the last page each get a turn.
  const current = pageAt(layout, (scrolled * layout.height) / Math.max(1, layout.height - frame.height));

  useLayoutEffect(() => {
    const element = scroller.current!;
    const measure = (): void => setFrame({ width: element.clientWidth, height: element.clientHeight });
    // A screen that is covered by another has no size, and keeps its layout for when it comes back.
    const observer = new ResizeObserver(() => element.clientWidth > 0 && requestAnimationFrame(measure));
    observer.observe(element);
    measure();
    return () => observer.disconnect();
  }, []);

  useLayoutEffect(() => {
    const element = scroller.current!;
    const { across, down, at } = anchor.current;
    element.scrollTo(across * element.scrollWidth - at.x, down * element.scrollHeight - at.y);
    setScrolled(element.scrollTop);
  }, [zoom, turns]);

  /** What is at this point stays there through the next zoom or turn. */
  function holdAt(at: Point = { x: frame.width / 2, y: frame.height / 2 }): void {
    const { scrollLeft, scrollTop, scrollWidth, scrollHeight } = scroller.current!;
    anchor.current = { across: (scrollLeft + at.x) / scrollWidth, down: (scrollTop + at.y) / scrollHeight, at };
  }

  function zoomBy(factor: number, at?: Point): void {
    holdAt(at);
    setZoom((now) => Math.min(ZOOM.most, Math.max(ZOOM.least, now * factor)));
  }

  function turn(): void {
    holdAt({ x: 0, y: 0 });
    setTurns((turns + 1) % 4);
  }

  usePinch(scroller, zoomBy);

  return (
    <>
      <div
        ref={scroller}
        {...(!isPreview && { role: 'region', 'aria-label': words.pages, tabIndex: 0 })}
        style={isPreview ? styles.preview : styles.scroller}
        onScroll={({ currentTarget }) => setScrolled(currentTarget.scrollTop)}
      >
        <div style={{ position: 'relative', width: layout.width, height: layout.height }}>
          {frame.width > 0 &&
            layout.pages.slice(first, last + 1).map((place, offset) => {
              const index = first + offset;
              return (
                <Page
                  key={index}
                  {...{ paper, index, turns }}
                  label={`${words.page} ${index + 1}`}
                  place={{ ...place, width: layout.pageWidth, left: (layout.width - layout.pageWidth) / 2 }}
                  onShape={(shape) =>
                    setShapes((all) =>
                      all[index] === shape ? all : all.map((one, at) => (at === index ? shape : one)),
                    )
                  }
                  onFailure={() => void onProblem(paper.sheetCount > 1 ? 'incomplete' : 'unreadable')}
                />
              );
            })}
        </div>
      </div>
      {!isPreview && (
        <Controls
          {...{ words, zoom }}
          position={shapes.length > 1 ? `${current + 1} ${words.of} ${shapes.length}` : undefined}
          onZoom={zoomBy}
          onTurn={turn}
        />
      )}
    </>
  );
}
