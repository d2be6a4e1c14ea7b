import type {TourStop} from '../support/tour';

export const spreadsheetsStops: TourStop[] = [];
