import {type ComponentType, useEffect} from 'react';

/** A component that renders nothing and exposes its current props to a test. */
export interface FakeComponent<Props> {
  Component: ComponentType<Props>;
  isMounted(): boolean;
  /** Throws when the component is not mounted. */
  getProps(): Props;
}

export function createFakeComponent<Props extends object>(
  name: string,
): FakeComponent<Props> {
  let currentProps: Props | null = null;

  function Component(props: Props): null {
    useEffect(() => {
      currentProps = props;
      return () => {
        currentProps = null;
      };
    }, [props]);
    return null;
  }

  return {
    Component,
    isMounted: () => currentProps !== null,
    getProps() {
      if (!currentProps) {
        throw new Error(`${name} is not mounted`);
      }
      return currentProps;
    },
  };
}
