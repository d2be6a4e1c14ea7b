import type {BusinessDate} from '../../src/domain/dates';
import type {Role} from '../../src/domain/enums';
import type {HeadlessPhone} from '../headlessPhone';
import type {Catalogue} from './catalogue';

/** What each step of the demo receives. The three phones sync after every step. */
export interface DemoShop extends Record<Role, HeadlessPhone>, Catalogue {
  getPastDate(dayCount: number): BusinessDate;
}

export type DemoStep = (shop: DemoShop) => Promise<void>;
