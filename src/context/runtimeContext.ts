import {createContext} from 'react';
import type {Runtime} from '../features/runtime';
import type {DeviceCapabilities} from '../platform/capabilities';
import {useRequiredContext} from './useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useCapabilities(): DeviceCapabilities {
  return useRuntime().dependencies.capabilities;
}
