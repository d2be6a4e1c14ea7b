import type {ComponentType} from 'react';
import type {Routes, ScreenProps} from '../../models/navigation';
import type {Permission} from '../domain/permissions';

/** The screen of each route of one area. A role without the `permission` cannot open it. */
export type StackDefinition<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: {
    component: ComponentType<ScreenProps<Name>>;
    permission?: Permission;
  };
};

export interface ScreenDefinition {
  name: string;
  component: ComponentType;
  permission?: Permission;
}

export function listScreens(
  stack: Partial<StackDefinition<Routes>>,
): ScreenDefinition[] {
  return Object.entries(stack).map(
    ([name, screen]) => ({name, ...screen}) as ScreenDefinition,
  );
}
