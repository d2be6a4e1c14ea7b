import {createOfflineWorkspace} from '../../dev/offlineWorkspace';

/** Returns an offline owner's phone at noon on `date`. `setDate` moves its clock. */
export async function createDatedPhone(date) {
  let currentDate = date;
  const phone = await createOfflineWorkspace({
    getDeviceTime: () => Date.parse(`${currentDate}T12:00:00+08:00`),
  });
  return {
    ...phone,
    setDate(nextDate) {
      currentDate = nextDate;
    },
  };
}

export function buildPriceSeries(fields = {}) {
  return {
    id: 'twill',
    kind: 'imported',
    source: 'Keqiao market',
    category: 'Twill',
    unit: 'm',
    currency: 'CNY',
    isSample: false,
    points: [
      {date: '2025-03-03', price: 100_000},
      {date: '2025-03-10', price: 105_000},
    ],
    ...fields,
  };
}
