import type { ReactElement } from 'react';

import { ZOOM } from './layout';
import { styles } from './styles';
import type { ViewerProps } from './types';

// Feather's minus, plus and rotate-cw. The icon font is not loaded in a phone's web view.
const ICONS = {
  zoomOut: 'M5 12h14',
  zoomIn: 'M5 12h14M12 5v14',
  turn: 'M23 4v6h-6M20.49 15a9 9 0 1 1-2.12-9.36L23 10',
};

interface ControlsProps {
  words: ViewerProps['words'];
  zoom: number;
  position?: string;
  onZoom: (factor: number) => void;
  onTurn: () => void;
}

export function Controls({ words, zoom, position, onZoom, onTurn }: ControlsProps): ReactElement {
  const button = (name: keyof typeof ICONS, onClick: () => void, isSpent = false): ReactElement => (
    <button
      type="button"
      aria-label={words[name]}
      aria-disabled={isSpent}
      onClick={onClick}
      style={{ ...styles.button, opacity: isSpent ? 0.4 : 1 }}
    >
      <svg aria-hidden viewBox="0 0 24 24" style={styles.icon}>
        <path d={ICONS[name]} />
      </svg>
    </button>
  );
  return (
    <div style={styles.controls}>
      {position && <span style={styles.position}>{position}</span>}
      {button('zoomOut', () => onZoom(1 / ZOOM.step), zoom <= ZOOM.least)}
      {button('zoomIn', () => onZoom(ZOOM.step), zoom >= ZOOM.most)}
      {button('turn', onTurn)}
    </div>
  );
}
