import type {TourStop} from '../support/tour';

export const purchasesStops: TourStop[] = [];
