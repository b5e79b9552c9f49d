import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { openPicture } from './openPicture';
import { Pages } from './Pages';
import { styles } from './styles';
import type { OpenPaper, Paper, ViewerProps } from './types';

/** Shows one file for as long as it is mounted. It is plain DOM, since on a phone it runs in a web view. */
export function Viewer({ openPdf, ...props }: ViewerProps & { openPdf: OpenPaper }): ReactElement {
  const [opened, setOpened] = useState<{ paper: Paper; firstShape: number }>();

  const open = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const paper = await (props.isPdf ? openPdf : openPicture)(props, signal);
      return { paper, firstShape: (await paper.sheet(0)).shape };
    } catch (error) {
      const lock = props.password === undefined ? 'locked' : 'wrongPassword';
      if (!signal.aborted) void props.onProblem((error as Error).name === 'PasswordException' ? lock : 'unreadable');
      return undefined;
    }
  });

  useEffect(() => {
    const closing = new AbortController();
    void open(closing.signal).then(setOpened);
    return () => closing.abort();
  }, []);

  return (
    <div style={styles.viewer}>
      {opened ? <Pages {...opened} {...props} /> : <p style={styles.waiting}>{props.words.opening}</p>}
    </div>
  );
}
