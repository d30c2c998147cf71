import type { VaultOverrides } from '../../core/model/destination';
import { useRuntime } from '../../hooks/useRuntime';
import { useShowError } from '../../hooks/useShowError';
import { updateOverrides } from '../../workflows/destinations/updateOverrides';

export function useUpdateOverrides(destinationId: string): (changes: VaultOverrides) => void {
  const runtime = useRuntime();
  const showError = useShowError();
  return (changes) => void updateOverrides(runtime, destinationId, changes).catch(showError);
}
