import type {TourStop} from '../support/tour';

export const documentsStops: TourStop[] = [];
