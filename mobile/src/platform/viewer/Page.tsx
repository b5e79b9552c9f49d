import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { styles } from './styles';
import type { Paper, Sheet } from './types';

/** Safari draws nothing on a canvas of over 16 million pixels, and a redraw holds two at once. */
const MOST_PIXELS = 8_000_000;

/** During a pinch the old drawing is stretched, and drawn again only once the size has settled. */
const SETTLE_MS = 120;

interface PageProps {
  paper: Paper;
  index: number;
  turns: number;
  label: string;
  place: { top: number; left: number; width: number; height: number };
  onShape: (shape: number) => void;
  onFailure: () => void;
}

function canvasFor(width: number, shape: number): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(Math.min(width * devicePixelRatio, Math.sqrt(MOST_PIXELS / shape)));
  canvas.height = Math.ceil(canvas.width * shape);
  Object.assign(canvas.style, styles.canvas);
  return canvas;
}

export function Page({ paper, index, turns, label, place, onShape, onFailure }: PageProps): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const sheet = useRef<Sheet>(undefined);
  const [text, setText] = useState<string>();

  const draw = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const opened = (sheet.current ??= await paper.sheet(index));
      signal.throwIfAborted();
      onShape(opened.shape);
      const canvas = canvasFor(place.width, turns % 2 ? 1 / opened.shape : opened.shape);
      await opened.draw(canvas, turns, signal);
      signal.throwIfAborted();
      holder.current?.replaceChildren(canvas);
      setText(text ?? '');
      if (!text) setText(await opened.text().catch(() => ''));
    } catch {
      if (!signal.aborted) onFailure();
    }
  });

  useEffect(() => {
    const drawing = new AbortController();
    const timer = setTimeout(() => void draw(drawing.signal), holder.current?.firstChild ? SETTLE_MS : 0);
    return () => {
      clearTimeout(timer);
      drawing.abort();
    };
  }, [place.width, turns]);

  useEffect(() => () => sheet.current?.release(), []);

  return (
    <div style={{ ...styles.page, ...place }}>
      <div ref={holder} role="img" aria-label={label} aria-busy={text === undefined} style={styles.canvas} />
      <p style={styles.forScreenReaders}>{text}</p>
    </div>
  );
}
