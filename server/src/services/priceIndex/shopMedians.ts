import type {Knex} from 'knex';

const SOURCE = 'Weftbook shops';
const MIN_SHOP_COUNT = 5;
const REFRESH_INTERVAL = '1 hour';
/** Late syncs, voids and opt-outs revise a week for this long. After that its point is final. */
const REVISION_PERIOD = '8 weeks';

/** Takes the median of each shop's median, so a shop counts once however much it sells. */
const INSERT_MEDIANS_SQL = `
  with shop_median as (
    select
      initcap(trim(regexp_replace(normalize(product.category, nfkc), '\\s+', ' ', 'g'))) as category,
      line.unit,
      shop.currency,
      date_trunc('week', sale.business_date::timestamp)::date as week,
      percentile_cont(0.5) within group (order by line.unit_price) as price
    from shop
    join sales_order sale on sale.shop_id = shop.shop_id
    join sales_line line on line.shop_id = sale.shop_id and line.order_id = sale.id
    join product on product.shop_id = line.shop_id and product.id = line.product_id
    where shop.shares_prices
      and sale.state = 'confirmed'
      and sale.business_date >= :fromDate
      and sale.business_date < date_trunc('week', now() at time zone 'UTC')::date
      and not line.is_sample
      and line.unit_price > 0
    group by shop.shop_id, 1, 2, 3, 4
  )
  insert into price_point (kind, source, category, unit, currency, date, price)
  select 'shopMedian', :source, category, unit, currency, week,
    round((percentile_cont(0.5) within group (order by price))::numeric)
  from shop_median
  where category <> ''
  group by category, unit, currency, week
  having count(*) >= :minShopCount`;

/**
 * Recomputes the medians of the recent complete weeks, at most once per `REFRESH_INTERVAL` across all processes.
 * A concurrent caller does not wait, and reads the previous points.
 */
export async function refreshShopMediansIfStale(database: Knex): Promise<void> {
  await database.transaction(async transaction => {
    const staleRange = await transaction('shopMedianRefresh')
      .whereRaw('refreshed_at < now() - ?::interval', [REFRESH_INTERVAL])
      .forUpdate()
      .skipLocked()
      .first<{fromDate: string} | undefined>(
        transaction.raw(
          "date_trunc('week', refreshed_at - ?::interval)::date as from_date",
          [REVISION_PERIOD],
        ),
      );
    if (!staleRange) {
      return;
    }
    const {fromDate} = staleRange;
    await transaction('pricePoint')
      .where({kind: 'shopMedian'})
      .where('date', '>=', fromDate)
      .delete();
    await transaction.raw(INSERT_MEDIANS_SQL, {
      fromDate,
      source: SOURCE,
      minShopCount: MIN_SHOP_COUNT,
    });
    await transaction('shopMedianRefresh').update({
      refreshedAt: transaction.fn.now(),
    });
  });
}
