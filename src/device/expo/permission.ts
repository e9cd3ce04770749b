import { type PermissionResponse, PermissionStatus } from 'expo';

export function getPermissionAccess({
  status,
  canAskAgain,
}: PermissionResponse): 'granted' | 'undetermined' | 'denied' | 'blocked' {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
