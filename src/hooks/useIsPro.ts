import { hasProAccess } from '../domain/entitlement';
import { useAppSelector } from '../store/hooks';
import { useClockValue } from './useClockValue';

export function useIsPro(): boolean {
  const entitlement = useAppSelector(state => state.entitlement);
  return useClockValue(now => hasProAccess(entitlement, now));
}
