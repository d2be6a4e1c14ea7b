import type {DemoStep} from './demoShop';

export const staffSteps: DemoStep[] = [];
