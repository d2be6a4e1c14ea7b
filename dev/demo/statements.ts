import {resolvePeriod} from '../../src/domain/periods';
import {requestSignature} from '../../src/features/statements/signatureRequest';
import {createStatement} from '../../src/services/statements/statement.service';
import {answerStatement} from '../signature';
import type {DemoShop, DemoStep} from './demoShop';

/** Adds last month's statements: one not sent, one that waits for a signature, and one signed. */
async function seedStatements({
  sales,
  customerIds,
  getPastDate,
}: DemoShop): Promise<void> {
  const addStatement = (partyId: string): Promise<string> =>
    sales.runCommand(createStatement, {
      partyType: 'customer',
      partyId,
      ...resolvePeriod('lastMonth', getPastDate(0)),
    });
  const sendStatement = async (partyId: string): Promise<string> => {
    const statementId = await addStatement(partyId);
    await sales.syncChanges();
    const {shareToken} = await requestSignature(sales.getSyncContext(), {
      statementId,
      language: 'en',
    });
    return shareToken;
  };

  await addStatement(customerIds.lin);
  await sendStatement(customerIds.everbright);
  await answerStatement(
    sales.client.apiUrl,
    await sendStatement(customerIds.hongda),
    {
      name: 'Wang Jianguo',
    },
  );
}

export const statementsSteps: DemoStep[] = [seedStatements];
