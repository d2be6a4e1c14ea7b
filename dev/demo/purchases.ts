import type {DemoStep} from './demoShop';

export const purchasesSteps: DemoStep[] = [];
