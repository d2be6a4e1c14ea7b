import {createCustomer} from '../../src/services/parties/customer.service';
import {recordPayment} from '../../src/services/finance/payment.service';
import {pushAsInactiveMember} from '../../src/sync/inactivePush';
import {invitePhone} from '../headlessPhone';
import {toMoney} from '../inputs';
import {DEMO_ACCOUNTS} from './accounts';
import type {DemoStep} from './demoShop';

/** A salesperson is deactivated while a deposit is still on his phone. The owner finds it in the audit log. */
const leaveUnsentWork: DemoStep = async ({owner}) => {
  const phone = await invitePhone(owner, 'sales', {
    ...DEMO_ACCOUNTS.sales,
    login: 'bao@example.com',
    name: 'Bao',
  });
  await phone.runCommand(recordPayment, {
    partyType: 'customer',
    partyId: await phone.runCommand(createCustomer, {name: 'Yongxin Uniforms'}),
    amount: toMoney(2000),
    paymentMethod: 'wechat',
  });
  await owner.client.requestJson('patch', '/members/{id}', {
    path: {id: phone.session.userId},
    body: {active: false},
  });
  await pushAsInactiveMember(phone.database, phone.client);
};

export const syncSteps: DemoStep[] = [leaveUnsentWork];
