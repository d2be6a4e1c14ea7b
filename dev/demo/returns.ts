import type {DemoStep} from './demoShop';

export const returnsSteps: DemoStep[] = [];
