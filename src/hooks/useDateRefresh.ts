import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {buildTableTags, localApi} from '../features/localApi';
import {shopApi} from '../features/shop/shopApi';
import {useForegroundEffect} from './useForegroundEffect';

/** Runs every query again at the shop's midnight, and after the background, where timers do not fire. */
export function useDateRefresh(): void {
  const dispatch = useDispatch();
  const {data: delayMs, fulfilledTimeStamp} =
    shopApi.useGetMillisecondsUntilMidnightQuery();
  const refreshQueries = useCallback(() => {
    dispatch(localApi.util.invalidateTags(buildTableTags(['shop'])));
  }, [dispatch]);

  useForegroundEffect(refreshQueries);
  useEffect(() => {
    if (delayMs !== undefined) {
      const timer = setTimeout(refreshQueries, delayMs);
      return () => clearTimeout(timer);
    }
  }, [delayMs, fulfilledTimeStamp, refreshQueries]);
}
