// One month of a shop that sells navy twill. `owner`, `sales` and `plant` each run a service on that person's phone.
import {v7 as createId} from 'uuid';
import {
  buildOrderInput,
  buildRollList,
  buildStockLine,
  toMoney,
  toQuantity,
  toUnitPrice,
} from '../../dev/inputs';
import {buildProcessingInput} from '../../dev/processingInputs';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {setOpeningCash} from '../../src/services/finance/openingCash.service';
import {recordPayment} from '../../src/services/finance/payment.service';
import {createCustomer} from '../../src/services/parties/customer.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {addProcessingExtra} from '../../src/services/processing/charges.service';
import {receiveIncomingGoods} from '../../src/services/processing/incomingGoods.service';
import {sendProcessingOrder} from '../../src/services/processing/saveOrder.service';
import {createProduct} from '../../src/services/products/product.service';
import {buyAndReceive} from '../../src/services/purchases/goodsReceipt.service';
import {postReturn} from '../../src/services/returns/postReturn.service';
import {getReturnSource} from '../../src/services/returns/returnSource.service';
import {saveSalesDraft} from '../../src/services/sales/draft.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {createStatement} from '../../src/services/statements/statement.service';
import {addOpeningStock} from '../../src/services/stock/openingStock.service';
import {recordCount} from '../../src/services/stocktakes/count.service';
import {postStocktake} from '../../src/services/stocktakes/postStocktake.service';
import {
  reviewStocktake,
  startStocktake,
} from '../../src/services/stocktakes/stocktake.service';

// The server clamps future timestamps, so the month is a past one.
export const MARCH = {fromDate: '2026-03-01', toDate: '2026-03-31'};

function buildTwillLine(ids, quantity, fields) {
  return buildStockLine({
    productId: ids.twill,
    colour: 'Navy',
    quantity: toQuantity(quantity),
    ...fields,
  });
}

function buildSale(ids, {quantity, price, batchId = null, ...fields}) {
  return buildOrderInput({
    lines: [
      buildTwillLine(ids, quantity, {batchId, unitPrice: toUnitPrice(price)}),
    ],
    ...fields,
  });
}

function buildLot(ids, batchNumber, quantity) {
  return {
    id: createId(),
    orderId: ids.dyeing,
    line: buildTwillLine(ids, quantity, {batchNumber}),
  };
}

function buildPayment(partyType, partyId, amount) {
  return {partyType, partyId, amount: toMoney(amount), paymentMethod: 'cash'};
}

/** The events of each day of March. They store the ids of their records in `ids`. */
export const EVENTS_BY_DAY = {
  async 1({owner}, ids) {
    ids.twill = await owner(createProduct, {
      name: 'Twill',
      code: '8012',
      unit: 'm',
    });
    ids.greige = await owner(createProduct, {
      name: 'Greige',
      code: 'G8012',
      unit: 'm',
    });
    ids.lin = await owner(createCustomer, {name: 'Lin'});
    ids.wang = await owner(createCustomer, {name: 'Wang'});
    ids.weaver = await owner(createSupplier, {name: 'Weaver'});
    ids.dyer = await owner(createSupplier, {name: 'Dyer', isProcessor: true});
    await owner(setOpeningCash, {amounts: {cash: toMoney(20_000)}});
    await owner(setOpeningBalance, {
      partyType: 'customer',
      partyId: ids.lin,
      amount: toMoney(8000),
    });
    await owner(addOpeningStock, {
      productId: ids.twill,
      colour: 'Navy',
      batchNumber: 'G1',
      unitCost: toUnitPrice(9.5),
      ...buildRollList([98.5, 102.3, 100, 97.8, 101.6]),
    });
  },
  async 2({owner}, ids) {
    const line = buildStockLine({
      productId: ids.greige,
      quantity: toQuantity(1000),
      unitPrice: toUnitPrice(6),
    });
    await owner(buyAndReceive, {
      id: createId(),
      supplierId: ids.weaver,
      lines: [line],
    });
  },
  async 3({sales}, ids) {
    ids.linOrder = await sales(
      postSalesOrder,
      buildSale(ids, {
        customerId: ids.lin,
        quantity: 500.2,
        price: 12.8,
        discount: toMoney(2.56),
      }),
    );
  },
  async 4({plant}, ids) {
    ids.dyeing = await plant(
      sendProcessingOrder,
      buildProcessingInput({
        processorId: ids.dyer,
        lines: [
          buildStockLine({productId: ids.greige, quantity: toQuantity(1000)}),
        ],
        outputProductId: ids.twill,
        outputColour: 'Navy',
        expectedQuantity: toQuantity(950),
        feeRate: toUnitPrice(2.5),
      }),
    );
  },
  async 5({sales}, ids) {
    ids.wangOrder = await sales(
      saveSalesDraft,
      buildSale(ids, {
        customerId: ids.wang,
        quantity: 800,
        price: 13,
        paidAmount: toMoney(3000),
      }),
    );
  },
  async 10({sales}, ids) {
    const source = {kind: 'sales', sourceId: ids.linOrder};
    const [line] = (await sales(getReturnSource, source)).lines;
    const quantity = toQuantity(102.3);
    const roll = line.rolls.find(
      ({stockQuantity}) => stockQuantity === quantity,
    );
    await sales(postReturn, {
      ...source,
      id: createId(),
      lines: [
        {
          sourceLineId: line.id,
          unit: 'm',
          quantity,
          rolls: [{rollId: roll.id, quantity}],
        },
      ],
      refundMethod: 'offset',
    });
  },
  async 12({plant}, ids) {
    await plant(receiveIncomingGoods, buildLot(ids, 'G2', 500));
  },
  async 15({plant}, ids) {
    ids.g3 = await plant(receiveIncomingGoods, buildLot(ids, 'G3', 440));
    await plant(addProcessingExtra, {
      orderId: ids.dyeing,
      category: 'freight',
      amount: toMoney(110),
      settlement: {paymentMethod: 'cash'},
    });
  },
  async 16({sales}, ids) {
    await sales(
      postSalesOrder,
      buildSale(ids, {
        id: ids.wangOrder,
        customerId: ids.wang,
        quantity: 803.4,
        price: 13,
      }),
    );
  },
  async 18({sales}, ids) {
    const line = buildTwillLine(ids, 3, {
      batchId: ids.g3,
      unitPrice: toUnitPrice(20),
      isSample: true,
    });
    await sales(
      postSalesOrder,
      buildOrderInput({
        customerId: null,
        lines: [line],
        paidAmount: toMoney(60),
      }),
    );
  },
  async 20({sales}, ids) {
    await sales(recordPayment, buildPayment('customer', ids.lin, 10_000));
  },
  async 25({sales}, ids) {
    await sales(recordPayment, {
      ...buildPayment('customer', ids.wang, 7400),
      writeOffAmount: toMoney(44.2),
    });
  },
  async 28({sales, plant}, ids) {
    const stocktakeId = await plant(startStocktake, {mode: 'open'});
    await plant(recordCount, {
      stocktakeId,
      batchId: ids.g3,
      countedQuantity: toQuantity(132),
    });
    await sales(
      postSalesOrder,
      buildSale(ids, {
        customerId: ids.lin,
        batchId: ids.g3,
        quantity: 30,
        price: 12.8,
      }),
    );
    await plant(reviewStocktake, stocktakeId);
    await plant(postStocktake, stocktakeId);
  },
  async 30({owner}, ids) {
    await owner(recordPayment, buildPayment('supplier', ids.weaver, 6000));
  },
  async 31({sales}, ids) {
    ids.statement = await sales(createStatement, {
      partyType: 'customer',
      partyId: ids.lin,
      ...MARCH,
    });
  },
};
