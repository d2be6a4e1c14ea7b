import {updateShop} from '../../src/services/shop/shop.service';
import type {DemoShop, DemoStep} from './demoShop';

async function seedShopDetails({owner}: DemoShop): Promise<void> {
  await owner.runCommand(updateShop, {
    phone: '0575 8412 0000',
    address: 'Stall 218, East Market, Keqiao',
    billTerms: 'Check the cloth before cutting. Cut cloth cannot be returned.',
  });
  await owner.client.requestJson('post', '/auth/invite', {
    body: {login: 'lan@example.com', role: 'sales'},
  });
}

export const staffSteps: DemoStep[] = [seedShopDetails];
