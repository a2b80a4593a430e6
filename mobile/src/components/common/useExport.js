import { useEffect, useRef, useState } from 'react';
import { shareExport } from '../../store/sharing';
import { codeToShow } from './errorText';
import { useAwakeScreen } from './useAwakeScreen';

/**
 * `[share, status]`. `share({path, query, format, fileName})` downloads an export and offers it;
 * `status` goes to ExportStatus. A new export ends the last, and so does unmounting.
 */
export const useExport = () => {
  const running = useRef(null);
  const [state, setState] = useState(null);
  const [megabytes, setMegabytes] = useState(0);
  const [problem, setProblem] = useState(null);
  const underWay = state === 'arriving' || state === 'stalled';
  useAwakeScreen('export', underWay);
  useEffect(() => () => running.current?.abort(), []);

  const onProgress = (progress) => {
    setState(progress.state);
    setMegabytes(Math.round(progress.bytes / 1e5) / 10);
  };

  const share = async (file) => {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setProblem(null);
    onProgress({ bytes: 0, state: 'arriving' });
    try {
      await shareExport({ ...file, signal, onProgress });
    } catch (error) {
      if (signal.aborted) return;
      setState(null);
      setProblem(codeToShow(error));
    }
  };
  return [share, { underWay, stalled: state === 'stalled', megabytes, problem }];
};
