import {BENCHMARK_CASES} from '../../bench/cases';
import {generateShop} from '../../bench/generator/generateShop';
import {openWorkspace, pullPages} from '../../bench/pullPages';
import {ShopSampler} from '../../bench/shopSampler';
import {createNodeSqliteDriver} from '../../dev/nodeSqlite';

/** The app never runs `analyze`, so a small shop gets the plans of a large one. */
const SHOP_SIZE = {
  name: 'small',
  dayCount: 70,
  orderCount: 200,
  productCount: 20,
  customerCount: 10,
};

/** Opens a generated shop. Its `listPlanSteps` runs a benchmark case, and returns the plans of its statements. */
export async function openExplainedShop() {
  const connection = await createNodeSqliteDriver().openConnection('');
  let statements = [];
  const workspace = await openWorkspace({
    ...connection,
    execute(sql, parameters) {
      statements.push({sql, parameters});
      return connection.execute(sql, parameters);
    },
  });
  await pullPages(workspace, generateShop(SHOP_SIZE));

  async function listPlanSteps(caseName) {
    const operation = await BENCHMARK_CASES.find(
      ({name}) => name === caseName,
    ).prepareOperation(new ShopSampler(workspace));
    statements = [];
    await operation();
    const plans = await Promise.all(
      statements.map(({sql, parameters}) =>
        connection.execute(`explain query plan ${sql}`, parameters),
      ),
    );
    return plans.flat().map(row => row.at(-1));
  }

  return {connection, listPlanSteps};
}

/** The tables that grow with every day of trading, and the aliases that queries give them. */
const LARGE_TABLES = [
  'sales_order|sales_line|document_sales|product_sales|sale|line',
  'stock_move|move|input|move_value|batch|roll|cost_entry',
  'batch_cost|output_cost|processing_cost',
  'ledger_entry|entry|bill|named|other|later|reversal|statement',
  'purchase_order|goods_receipt|receipt|receipt_line|return_line',
  'processing_order|processing_progress|incoming_goods|lot',
  'stocktake_line|adjustment|audit_entry',
].join('|');

const SCAN_PATTERN = new RegExp(
  `^(SCAN (${LARGE_TABLES})\\b|SEARCH (${LARGE_TABLES}) USING AUTOMATIC)`,
);

/** Lists the plan `steps` that read a whole large table, or a whole index of one. */
export function listLargeTableScans(steps) {
  return steps.filter(step => SCAN_PATTERN.test(step));
}
