import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLocalQuery } from '../../store/hooks';

const nothing = async () => undefined;

/** `useLocalQuery` that rests while another screen covers this one, leaving the time to the camera. */
export const useFocusedQuery = (query, params) => {
  const result = useLocalQuery(useIsFocused() ? query : nothing, params);
  const [kept, setKept] = useState();
  if (result.data !== undefined && result.data !== kept) setKept(result.data);
  const data = result.data === undefined ? kept : result.data;
  return { ...result, data, loading: data === undefined && !result.error };
};
