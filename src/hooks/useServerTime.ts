import { useEffect, useState } from 'react';

import { SECOND_MS } from '../constants/time';
import { getServerTime } from '../reducers/connection';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** The corrected time; updates on each half minute and on return to the app. */
export function useServerTime(): number {
  const dispatch = useAppDispatch();
  const { appLifecycle, clock } = useServices();
  const [time, setTime] = useState(() => dispatch(getServerTime()));

  useEffect(() => {
    const updateTime = (): void => setTime(dispatch(getServerTime()));
    const delayMs = UPDATE_INTERVAL_MS - (time % UPDATE_INTERVAL_MS);
    const cancelTimer = clock.startTimer(updateTime, delayMs);
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  }, [appLifecycle, clock, dispatch, time]);

  return time;
}
