import type { Employee } from '@earlybell/domain/contract/shapes';
import { useStoreState } from '@/store';

/** Who is signed in, for screens behind `RoleGate`. */
export function useMe(): Employee {
  const employee = useStoreState((state) => state.session.current?.employee);
  if (!employee) throw new Error('useMe was called with nobody signed in.');
  return employee;
}
