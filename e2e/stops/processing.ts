import type {TourStop} from '../support/tour';

export const processingStops: TourStop[] = [];
