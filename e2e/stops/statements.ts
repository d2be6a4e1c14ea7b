import type {TourStop} from '../support/tour';

export const statementsStops: TourStop[] = [];
