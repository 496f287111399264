import type { PermissionStatus } from '@/ports/PermissionStatus';

/** Android reports `denied` before its first dialog too, so `canAskAgain` decides. */
export function getPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
