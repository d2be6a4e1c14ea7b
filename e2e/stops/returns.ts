import type {TourStop} from '../support/tour';

export const returnsStops: TourStop[] = [];
