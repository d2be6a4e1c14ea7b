import {addDays, getBusinessDate} from '../../src/domain/dates';
import {describeError} from '../../src/domain/errors';
import {type HeadlessPhone, invitePhone, signUpPhone} from '../headlessPhone';
import {DEMO_ACCOUNTS} from './accounts';
import {seedCatalogue} from './catalogue';
import type {DemoStep} from './demoShop';
import {financeSteps} from './finance';
import {processingSteps} from './processing';
import {purchasesSteps} from './purchases';
import {returnsSteps} from './returns';
import {salesSteps} from './sales';
import {HISTORY_DAY_COUNT, seedSalesHistory} from './salesHistory';
import {staffSteps} from './staff';
import {statementsSteps} from './statements';
import {stocktakesSteps} from './stocktakes';
import {syncSteps} from './sync';

const SHOP = {
  name: 'Jinfeng Fabrics',
  currency: 'CNY',
  timeZone: 'Asia/Shanghai',
};

const STEPS: DemoStep[] = [
  seedSalesHistory,
  ...salesSteps,
  ...purchasesSteps,
  ...processingSteps,
  ...returnsSteps,
  ...stocktakesSteps,
  ...financeSteps,
  ...statementsSteps,
  ...staffSteps,
  ...syncSteps,
];

function getPastDate(dayCount: number): string {
  return addDays(getBusinessDate(Date.now(), SHOP.timeZone), -dayCount);
}

async function seedRecords(owner: HeadlessPhone): Promise<void> {
  const catalogue = await seedCatalogue(owner, getPastDate(HISTORY_DAY_COUNT));
  await owner.syncChanges();
  const sales = await invitePhone(owner, 'sales', DEMO_ACCOUNTS.sales);
  const plant = await invitePhone(owner, 'plant', DEMO_ACCOUNTS.plant);
  for (const runStep of STEPS) {
    await runStep({owner, sales, plant, ...catalogue, getPastDate});
    for (const phone of [owner, sales, plant, owner, sales]) {
      await phone.syncChanges();
    }
  }
}

/** Creates the demo shop through the real services, unless the server already has it. */
export async function seedDemoShop(apiUrl: string): Promise<void> {
  try {
    await seedRecords(await signUpPhone(apiUrl, DEMO_ACCOUNTS.owner, SHOP));
  } catch (error) {
    if (describeError(error).code !== 'loginTaken') {
      throw error;
    }
  }
}
