export const ZOOM = { least: 1, most: 6, step: 1.5 };

/** A page is no wider than this until it is zoomed. */
const READING_WIDTH = 900;

export interface Frame {
  width: number;
  height: number;
}

export interface Layout {
  pageWidth: number;
  pages: { top: number; height: number }[];
  /** Of everything that scrolls. */
  width: number;
  height: number;
}

/** Pages one under the other. A single page is fitted whole into the frame, and centred. */
export function layOut(shapes: readonly number[], frame: Frame, zoom: number, gap: number, foot: number): Layout {
  const room = { width: frame.width - 2 * gap, height: frame.height - 2 * gap - foot };
  const fitted = shapes.length === 1 ? room.height / shapes[0]! : READING_WIDTH;
  const pageWidth = Math.max(1, Math.min(room.width, fitted)) * zoom;
  let bottom = shapes.length === 1 ? Math.max(0, (room.height - pageWidth * shapes[0]!) / 2) : 0;
  const pages = shapes.map((shape) => {
    const page = { top: bottom + gap, height: pageWidth * shape };
    bottom = page.top + page.height;
    return page;
  });
  return { pageWidth, pages, width: Math.max(frame.width, pageWidth + 2 * gap), height: bottom + gap + foot };
}

/** The index of the page at some distance from the top. */
export function pageAt({ pages }: Layout, distance: number): number {
  const next = pages.findIndex(({ top }) => top > distance);
  return next === -1 ? pages.length - 1 : Math.max(0, next - 1);
}
