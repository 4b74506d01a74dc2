import { useCapabilities } from '../../api/user';

/** True until the server has answered, so that a warning does not flash. */
export function useHasVision(): boolean {
  return useCapabilities().data?.vision ?? true;
}
