import type {Knex} from 'knex';
import type {UNITS} from '../../../schemas/enums.js';

export type Unit = (typeof UNITS)[number];

export interface Customer {
  id: string;
  name: string;
}

export interface Product {
  id: string;
  code: string;
  name: string;
  unit: Unit;
  listPrice: number | null;
  colours: string[];
}

/** The records that an order can name. */
export interface Catalogue {
  currency: string;
  customers: Customer[];
  products: Product[];
  batchColours: string[];
}

/** Returns a `Catalogue` as JSON text, which only a worker thread parses. Equal catalogues give equal text. */
export async function selectCatalogueJson(
  database: Knex,
  shopId: string,
): Promise<string> {
  const {rows} = await database.raw<{rows: [{json: string}]}>(
    `select json_build_object(
      'currency', (select currency from shop where shop_id = :shopId),
      'customers', (
        select coalesce(json_agg(record order by id), '[]')
        from (select id, name from customer where shop_id = :shopId and not archived) record),
      'products', (
        select coalesce(json_agg(record order by id), '[]')
        from (select id, code, name, unit, list_price as "listPrice", colours
              from product where shop_id = :shopId and not archived) record),
      'batchColours', array(select distinct colour from batch where shop_id = :shopId order by colour)
    )::text as json`,
    {shopId},
  );
  return rows[0].json;
}
