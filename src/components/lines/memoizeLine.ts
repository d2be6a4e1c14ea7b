import isDeepEqual from 'fast-deep-equal/react';
import {type FunctionComponent, type NamedExoticComponent, memo} from 'react';

/** Renders a line only when its props differ in content. The form copies all lines on each keystroke. */
export function memoizeLine<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, isDeepEqual);
}
