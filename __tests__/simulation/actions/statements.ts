import {addDays} from '../../../src/domain/dates';
import {PARTY_TYPES} from '../../../src/domain/enums';
import {resolvePeriod} from '../../../src/domain/periods';
import {getMonthlyRun} from '../../../src/services/statements/monthlyRun.service';
import {
  archiveStatement,
  changeStatementPeriod,
  createStatement,
  createStatements,
} from '../../../src/services/statements/statement.service';
import {pickBusinessDate, pickRecord} from '../pickRecord';

const roles = ['owner', 'sales'];

function pickPartyType(phone, random) {
  return phone.session.role === 'owner'
    ? random.pickItem(PARTY_TYPES)
    : 'customer';
}

async function pickPeriod(phone, random) {
  const toDate = await pickBusinessDate(phone, random);
  return {fromDate: addDays(toDate, -random.pickItem([6, 29])), toDate};
}

export const statementsActions = [
  {
    name: 'createStatement',
    roles,
    async run(phone, random) {
      const partyType = pickPartyType(phone, random);
      const party = await pickRecord(phone, random, partyType);
      if (party) {
        await phone.runCommand(createStatement, {
          partyType,
          partyId: party.id,
          ...(await pickPeriod(phone, random)),
        });
      }
    },
  },
  {
    name: 'createStatements',
    roles,
    async run(phone, random) {
      const month = {
        partyType: pickPartyType(phone, random),
        ...resolvePeriod('lastMonth', await pickBusinessDate(phone, random)),
      };
      const {pendingPartyIds} = await phone.runQuery(getMonthlyRun, month);
      await phone.runCommand(createStatements, {
        ...month,
        partyIds: pendingPartyIds,
      });
    },
  },
  {
    name: 'changeStatementPeriod',
    roles,
    async run(phone, random) {
      const statement = await pickRecord(phone, random, 'statement');
      if (statement) {
        await phone.runCommand(changeStatementPeriod, {
          statementId: statement.id,
          ...(await pickPeriod(phone, random)),
        });
      }
    },
  },
  {
    name: 'archiveStatement',
    roles,
    async run(phone, random) {
      const statement = await pickRecord(phone, random, 'statement');
      if (statement) {
        await phone.runCommand(archiveStatement, statement.id);
      }
    },
  },
];
