import {skipToken} from '@reduxjs/toolkit/query/react';
import {mediaApi} from '../features/media/mediaApi';

/** A record can arrive before the other phone has uploaded its picture. */
const RETRY_INTERVAL_MS = 20_000;

/** Returns the local URI of a media key, or undefined until the file is on this phone. */
export function useMediaUri(mediaKey: string | null): string | undefined {
  const argument = mediaKey ?? skipToken;
  const {currentData: uri} =
    mediaApi.endpoints.loadMediaUri.useQueryState(argument);
  mediaApi.endpoints.loadMediaUri.useQuerySubscription(argument, {
    pollingInterval: uri ? 0 : RETRY_INTERVAL_MS,
  });
  return uri;
}
