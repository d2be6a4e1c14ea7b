import type {DemoStep} from './demoShop';

export const stocktakesSteps: DemoStep[] = [];
