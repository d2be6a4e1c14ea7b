import type {DemoStep} from './demoShop';

export const statementsSteps: DemoStep[] = [];
