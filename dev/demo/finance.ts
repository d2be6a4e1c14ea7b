import type {DemoStep} from './demoShop';

export const financeSteps: DemoStep[] = [];
