import type {TourStop} from '../support/tour';

export const syncStops: TourStop[] = [];
