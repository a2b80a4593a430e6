import { useEffect } from 'react';
import screenService from '../../services/screenService';
import { useInFront } from '../../store/hooks';

/** A phone that locks itself stops the app's transfers. A hidden page loses its lock, and asks again. */
export const useAwakeScreen = (reason, wanted) => {
  const awake = useInFront() && wanted;
  useEffect(() => (awake ? screenService.keepAwake(reason) : undefined), [awake, reason]);
};
