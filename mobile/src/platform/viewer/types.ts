export type ViewerProblem = 'locked' | 'wrongPassword' | 'unreadable' | 'incomplete';

/** On a phone these cross into a web view, so they are plain data and functions that answer later. */
export interface ViewerProps {
  isPdf: boolean;
  sizeBytes: number;
  /** Part of the file, as base64. */
  read: (start: number, end: number) => Promise<string>;
  password?: string;
  /** The first page alone, fitted to the frame, with no controls. */
  isPreview?: boolean;
  words: Record<'pages' | 'page' | 'of' | 'zoomIn' | 'zoomOut' | 'turn' | 'opening', string>;
  onProblem: (problem: ViewerProblem) => Promise<void>;
}

export interface Sheet {
  /** Height over width, before any turning. */
  shape: number;
  /** Fills the canvas, turned by so many quarters to the right. */
  draw(canvas: HTMLCanvasElement, turns: number, signal: AbortSignal): Promise<void>;
  text(): Promise<string>;
  /** Frees what drawing it took. */
  release(): void;
}

/** A PDF or a picture. */
export interface Paper {
  sheetCount: number;
  sheet(index: number): Promise<Sheet>;
}

/** The signal closes the paper. */
export type OpenPaper = (props: ViewerProps, signal: AbortSignal) => Promise<Paper>;
