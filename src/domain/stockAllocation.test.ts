import fc from 'fast-check';
import {buildStockLine} from '../../dev/inputs';
import {sumBy} from '../utils/collections';
import {
  allocateStock,
  listMixedColours,
  sumQuantities,
} from './stockAllocation';
import {getStockQuantity} from './stockLine';

const product = {id: 'twill', unit: 'm', gsm: 180, widthCm: 185};

function buildBatch(id, quantity, rollQuantities = []) {
  const rolls = rollQuantities.map((rollQuantity, index) => ({
    id: `${id}-${index}`,
    quantity: rollQuantity,
  }));
  return {
    id,
    batchNumber: id,
    colour: '',
    quantity: quantity + sumQuantities(rolls),
    rolls,
  };
}

function buildLine(quantity, fields = {}) {
  return buildStockLine({productId: product.id, quantity, ...fields});
}

describe('with G2 at 500 m and G3 at 440 m', () => {
  const stock = {
    product,
    batches: [buildBatch('G2', 500_000), buildBatch('G3', 440_000)],
  };

  it.each([
    [420, [], ['G3']],
    [480, [], ['G2']],
    [800, [], ['G2', 'G3']],
    [420, ['G2'], ['G2']],
    [480, ['G3'], ['G2']],
  ])(
    'takes %i m, after the previous batch %j, from %j',
    (quantity, previousBatchIds, expected) => {
      const [{parts}] = allocateStock(
        [buildLine(quantity * 1000)],
        [{...stock, previousBatchIds}],
      );
      expect(parts.map(part => part.batchId)).toEqual(expected);
    },
  );

  it.each([
    [[420], 0],
    [[800], 1],
    [[420, 420], 1],
  ])('finds in lines of %j m %i mixed colours', (quantities, expected) => {
    const allocations = allocateStock(
      quantities.map(quantity => buildLine(quantity * 1000)),
      [stock],
    );
    expect(listMixedColours(stock, allocations)).toHaveLength(expected);
  });

  it('finds no mixed colour when the batches have no numbers', () => {
    const unnumberedStock = {
      product,
      batches: stock.batches.map(batch => ({...batch, batchNumber: ''})),
    };
    expect(
      listMixedColours(
        unnumberedStock,
        allocateStock([buildLine(800_000)], [unnumberedStock]),
      ),
    ).toEqual([]);
  });
});

it('finds the second of two lines of 6 short against 10', () => {
  const allocations = allocateStock(
    [buildLine(6000), buildLine(6000)],
    [{product, batches: [buildBatch('G1', 10_000)]}],
  );
  expect(allocations.map(allocation => allocation.isShort)).toEqual([
    false,
    true,
  ]);
});

describe('for any lines and stock', () => {
  const quantityArbitrary = fc.integer({min: 100, max: 200_000});
  const batchesArbitrary = fc
    .array(
      fc.tuple(
        fc.nat(50_000),
        fc.array(fc.integer({min: 1, max: 100_000}), {maxLength: 4}),
      ),
      {maxLength: 4},
    )
    .map(batches =>
      batches.map((batch, index) => buildBatch(`G${index}`, ...batch)),
    );
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom('m', 'yd', 'kg'),
      quantityArbitrary,
      fc.array(quantityArbitrary, {maxLength: 2}),
      fc.constantFrom(null, 'G0'),
    )
    .map(([unit, quantity, rollQuantities, batchId]) => {
      const rolls = rollQuantities.map(rollQuantity => ({
        rollId: null,
        quantity: rollQuantity,
      }));
      return buildLine(sumQuantities(rolls) || quantity, {
        unit,
        rolls,
        batchId,
      });
    });

  function assertProperty(checkAllocations) {
    fc.assert(
      fc.property(
        fc.array(lineArbitrary, {maxLength: 3}),
        batchesArbitrary,
        (lines, batches) => {
          checkAllocations(
            allocateStock(lines, [{product, batches}]),
            lines,
            batches,
          );
        },
      ),
      {seed: 8012, numRuns: 500},
    );
  }

  it('conserves the quantity of each line in both units', () => {
    assertProperty((allocations, lines) =>
      allocations.forEach(({parts}, index) => {
        expect(sumQuantities(parts)).toBe(lines[index].quantity);
        expect(sumQuantities(parts.flatMap(part => part.moves))).toBe(
          getStockQuantity(lines[index], product),
        );
      }),
    );
  });

  it('prints a roll list that sums to its part', () => {
    assertProperty(allocations =>
      allocations
        .flatMap(({parts}) => parts)
        .filter(part => part.rolls.length > 0)
        .forEach(part => expect(sumQuantities(part.rolls)).toBe(part.quantity)),
    );
  });

  it('makes no part of quantity 0', () => {
    assertProperty(allocations =>
      allocations
        .flatMap(({parts}) => parts)
        .forEach(part =>
          expect(Math.min(part.quantity, part.stockQuantity)).toBeGreaterThan(
            0,
          ),
        ),
    );
  });

  it('overdraws a batch only when a line is short', () => {
    assertProperty((allocations, _lines, batches) => {
      const parts = allocations.flatMap(allocation => allocation.parts);
      const isOverdrawn = batches.some(
        batch =>
          sumBy(parts, part =>
            part.batchId === batch.id ? part.stockQuantity : 0,
          ) > batch.quantity,
      );
      expect(
        isOverdrawn && !allocations.some(allocation => allocation.isShort),
      ).toBe(false);
    });
  });
});
