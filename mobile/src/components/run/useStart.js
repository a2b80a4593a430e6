import { LIMITS } from '@rental-checklist/core';
import { useEffect, useRef, useState } from 'react';
import photoFileService from '../../services/photoFileService';
import { perform } from '../../store/actions';
import { showError } from '../common/errorText';
import { canStart, isFarAhead } from './runState';

const open = ({ id, round }) => perform('turnover.open', { id, round });

/**
 * Opening the screen starts the turnover, unless storage is low or it is due so far ahead that the
 * screen is `asking`. One that comes back for fixes while the screen is open waits for `start`: the
 * cleaner may not be looking.
 */
export const useStart = (member, turnover) => {
  const startable = canStart(member, turnover);
  const [asking, setAsking] = useState(() => startable && isFarAhead(turnover));
  const [automatic, setAutomatic] = useState(startable && !asking);
  const [lowStorage, setLowStorage] = useState(false);
  const onArrival = useRef(automatic && turnover);

  useEffect(() => {
    if (!startable) return;
    const arrived = onArrival.current;
    onArrival.current = null;
    const begin = async () => {
      const low = (await photoFileService.freeBytes()) < LIMITS.lowStorageBytes;
      setLowStorage(low);
      if (arrived && !low) await open(arrived);
      else setAutomatic(false);
    };
    begin().catch((error) => {
      setAutomatic(false);
      showError(error);
    });
    return () => setAutomatic(false);
  }, [startable]);

  return {
    offered: startable && !automatic,
    lowStorage: startable && lowStorage,
    start: () => open(turnover),
    asking: startable && asking,
    // With low storage the warning comes first.
    async answer(startNow) {
      if (startNow && !lowStorage) await open(turnover);
      setAsking(false);
    },
  };
};
