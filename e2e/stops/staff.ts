import type {TourStop} from '../support/tour';

export const staffStops: TourStop[] = [];
