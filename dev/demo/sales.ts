import type {DemoStep} from './demoShop';

export const salesSteps: DemoStep[] = [];
