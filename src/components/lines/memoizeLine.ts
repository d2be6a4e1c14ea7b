import {type FunctionComponent, type NamedExoticComponent, memo} from 'react';

function isSameProp(previous: unknown, next: unknown): boolean {
  return (
    previous === next ||
    (typeof next === 'object' &&
      JSON.stringify(previous) === JSON.stringify(next))
  );
}

/** Renders a line only when its props differ in content. The form copies all lines on each keystroke. */
export function memoizeLine<Props extends object>(
  component: FunctionComponent<Props>,
): NamedExoticComponent<Props> {
  return memo(component, (previous, next) =>
    Object.entries(next).every(([name, value]) =>
      isSameProp(Reflect.get(previous, name), value),
    ),
  );
}
