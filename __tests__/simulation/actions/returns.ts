import {v7 as createId} from 'uuid';
import {ROLES, UNITS} from '../../../src/domain/enums';
import {RETURN_KIND_RULES} from '../../../src/domain/goodsReturn';
import {hasPermission} from '../../../src/domain/permissions';
import {REFUND_METHODS} from '../../../src/domain/refund';
import {
  changeRefundMethod,
  recordPayout,
  reversePayout,
} from '../../../src/services/returns/payout.service';
import {postReturn} from '../../../src/services/returns/postReturn.service';
import {getMaximumReturn} from '../../../src/services/returns/returnLines';
import {listReturns} from '../../../src/services/returns/returnList.service';
import {getReturnSource} from '../../../src/services/returns/returnSource.service';
import {listReturnSources} from '../../../src/services/returns/sourceList.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const FIRST_PAGE = {search: '', limit: 30, offset: 0};

async function pickDateFrom(phone, random, earliestDates) {
  return [...earliestDates, await pickBusinessDate(phone, random)]
    .sort()
    .at(-1);
}

/** Picks a whole roll, the rest of the line, or a part of it in any unit. */
function pickRequest(line, random) {
  const roll = random.pickItem(line.rolls);
  if (roll && random.nextFraction() < 0.4) {
    return {
      unit: line.unit,
      quantity: roll.quantity,
      rolls: [{rollId: roll.id, quantity: roll.quantity}],
    };
  }
  const unit = random.pickItem(
    UNITS.filter(candidate => getMaximumReturn(line, candidate) > 0),
  );
  const maximum = getMaximumReturn(line, unit);
  return {
    unit,
    quantity:
      random.nextFraction() < 0.25 ? maximum : random.nextInteger(1, maximum),
    rolls: [],
  };
}

async function postRandomReturn(phone, random, kind) {
  const source = random.pickItem(
    await phone.runQuery(listReturnSources, {kind, ...FIRST_PAGE}),
  );
  if (!source) {
    return;
  }
  const {lines} = await phone.runQuery(getReturnSource, {
    kind,
    sourceId: source.id,
  });
  await phone.runCommand(postReturn, {
    id: createId(),
    kind,
    sourceId: source.id,
    lines: lines
      .filter(
        line =>
          getMaximumReturn(line, line.unit) > 0 && random.nextFraction() < 0.8,
      )
      .map(line => ({sourceLineId: line.id, ...pickRequest(line, random)})),
    refundMethod: random.pickItem(REFUND_METHODS),
    businessDate: await pickDateFrom(
      phone,
      random,
      lines.map(line => line.businessDate),
    ),
  });
}

export const returnsActions = [
  ...Object.entries(RETURN_KIND_RULES).map(([kind, {permission}]) => ({
    name: `postReturn:${kind}`,
    roles: ROLES.filter(role => hasPermission(role, permission)),
    run: (phone, random) => postRandomReturn(phone, random, kind),
  })),
  {
    name: 'recordPayout',
    roles: ROLES,
    async run(phone, random) {
      const returns = await phone.runQuery(listReturns, {
        kind: null,
        state: null,
        ...FIRST_PAGE,
      });
      const {goodsReturn, refund} =
        random.pickItem(
          returns.filter(summary => summary.refund.payoutLimit > 0),
        ) ?? {};
      if (goodsReturn) {
        await phone.runCommand(recordPayout, {
          returnId: goodsReturn.id,
          amount: random.pickItem([
            refund.payoutLimit,
            random.nextInteger(1, refund.payoutLimit),
          ]),
          paymentMethod: 'cash',
          businessDate: await pickDateFrom(phone, random, [
            goodsReturn.businessDate,
          ]),
        });
      }
    },
  },
  {
    name: 'changeRefundMethod',
    roles: ROLES,
    async run(phone, random) {
      const goodsReturn = await pickRecord(phone, random, 'goodsReturn');
      if (goodsReturn) {
        await phone.runCommand(changeRefundMethod, {
          returnId: goodsReturn.id,
          refundMethod: random.pickItem(REFUND_METHODS),
        });
      }
    },
  },
  {
    name: 'reversePayout',
    roles: ['owner'],
    async run(phone, random) {
      const payout = await pickRecord(
        phone,
        random,
        'ledgerEntry',
        entry =>
          entry.kind === 'payout' && entry.documentId && !entry.reversesId,
      );
      if (payout) {
        await phone.runCommand(reversePayout, {
          entryId: payout.id,
          reason: 'Not paid',
        });
      }
    },
  },
];
