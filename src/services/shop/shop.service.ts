import {isNotNull, or} from 'drizzle-orm';
import {buildUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord} from '../../database/records';
import {productTable} from '../../database/schema/catalogue';
import {ledgerEntryTable} from '../../database/schema/ledger';
import {customerTable} from '../../database/schema/parties';
import type {Shop} from '../../database/schema/shop';
import {stockMoveTable} from '../../database/schema/stock';
import {type BusinessDate, getEndOfDay} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import type {StocktakeScope} from '../../domain/stocktake';
import {getScales} from '../../utils/scales';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {listHiddenScopes} from '../stocktakes/hiddenScopes';

export interface ShopProfile {
  shop: Shop;
  userName: string;
  today: BusinessDate;
  /** The stock whose quantities a blind count hides from this user. */
  hiddenScopes: StocktakeScope[];
}

export type ShopSettings = Partial<Omit<Shop, 'id' | 'version' | 'createdAt'>>;

export async function getShopProfile(
  context: QueryContext,
): Promise<ShopProfile> {
  const member = await findRecord(context, 'member', context.session.userId);
  return {
    shop: context.shop,
    userName: member?.name ?? '',
    today: context.today,
    hiddenScopes: await listHiddenScopes(context),
  };
}

export async function getMillisecondsUntilMidnight({
  shop,
  today,
  now,
}: QueryContext): Promise<number> {
  // After the clock is set back, the monotonic `now` can be past the end of `today`.
  return Math.max(1000, getEndOfDay(today, shop.timeZone) + 1 - now);
}

async function hasPostings({db}: QueryContext): Promise<boolean> {
  const ledgerEntry = await db
    .select({id: ledgerEntryTable.id})
    .from(ledgerEntryTable)
    .limit(1)
    .get();
  const stockMove = await db
    .select({id: stockMoveTable.id})
    .from(stockMoveTable)
    .limit(1)
    .get();
  return Boolean(ledgerEntry ?? stockMove);
}

async function checkCurrencyChange(
  context: QueryContext,
  currency: string,
): Promise<void> {
  if (await hasPostings(context)) {
    throw new AppError('currencyLocked');
  }
  const {db, shop} = context;
  // Prices are stored in minor units, so other minor digits would rescale them.
  if (getScales(currency).money !== getScales(shop.currency).money) {
    const pricedProductCount = await db.$count(
      productTable,
      or(isNotNull(productTable.listPrice), isNotNull(productTable.cost)),
    );
    const limitedCustomerCount = await db.$count(
      customerTable,
      isNotNull(customerTable.creditLimit),
    );
    if (pricedProductCount + limitedCustomerCount + shop.writeOffCap > 0) {
      throw new AppError('currencyDigitsDiffer');
    }
  }
}

export async function updateShop(
  context: CommandContext,
  settings: ShopSettings,
): Promise<void> {
  requirePermission(context, 'manageShop');
  if (settings.currency && settings.currency !== context.shop.currency) {
    await checkCurrencyChange(context, settings.currency);
  }
  await commitMutation(context, 'updateShop', [
    buildUpdate('shop', context.shop, settings),
  ]);
}
