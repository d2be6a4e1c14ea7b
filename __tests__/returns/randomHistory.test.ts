import {createRandom} from '../../dev/random';
import {REFUND_STATES} from '../../src/domain/refund';
import {listReturns} from '../../src/services/returns/returnList.service';
import {setUpShop} from '../purchases/support';
import {purchasesActions} from '../simulation/actions/purchases';
import {returnsActions} from '../simulation/actions/returns';
import {
  expectCachesToEqualRebuild,
  runRandomActions,
} from '../simulation/runRandomActions';
import {createOwnerPhone} from '../support/phones';
import {addProcessedGoods, addSale, receiveMoney} from './support';

describe.each([11, 12])(
  'a random history of purchases and returns with seed %i',
  seed => {
    let phone;

    beforeAll(async () => {
      const random = createRandom(seed);
      const shop = await setUpShop(await createOwnerPhone(), {
        stock: 200,
        gsm: 180,
        widthCm: 185,
      });
      const customerActions = [
        {
          name: 'sell',
          run: () => addSale(shop, {paid: random.pickItem([0, 700, 1000])}),
        },
        {
          name: 'receive',
          run: () => receiveMoney(shop, random.nextInteger(1, 400)),
        },
      ].map(action => ({...action, roles: ['owner']}));
      phone = shop.phone;
      await addProcessedGoods(shop);
      await runRandomActions(phone, random, 150, [
        ...purchasesActions,
        ...returnsActions,
        ...customerActions,
      ]);
    });

    const findReturns = state =>
      phone.runQuery(listReturns, {
        search: '',
        kind: null,
        state,
        limit: 999,
        offset: 0,
      });

    it('is accepted by the server', async () => {
      await expect(phone.syncChanges()).resolves.toBeUndefined();
    });

    it('leaves caches that equal a rebuild', async () => {
      await expectCachesToEqualRebuild(phone);
    });

    it.each(REFUND_STATES)('filters exactly the %s returns', async state => {
      const allReturns = await findReturns(null);

      expect(allReturns.length).toBeGreaterThan(5);
      expect(await findReturns(state)).toEqual(
        allReturns.filter(({refund}) => refund.state === state),
      );
    });
  },
);
