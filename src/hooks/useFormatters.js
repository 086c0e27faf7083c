import { useAgent } from './useServices';

export function useFormatters() {
  return useAgent().formatters;
}
