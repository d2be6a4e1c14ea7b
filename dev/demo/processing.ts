import type {DemoStep} from './demoShop';

export const processingSteps: DemoStep[] = [];
