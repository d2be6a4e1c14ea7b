import {useEffect} from 'react';
import {analysisApi} from '../../features/analysis/analysisApi';

/** Scores the customers once per shop day: at midnight, or on the first use after it. */
export function useDailyScoring(): void {
  const {data: isDue, fulfilledTimeStamp} = analysisApi.useIsScoringDueQuery();
  const [scoreCustomers] = analysisApi.useScoreCustomersMutation();
  useEffect(() => {
    if (isDue) {
      scoreCustomers();
    }
  }, [isDue, fulfilledTimeStamp, scoreCustomers]);
}
