export type PermissionName = 'bluetooth' | 'camera' | 'location';

export interface Permissions {
  /** Shows no prompt. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it; resolves to whether it is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openAppSettings(): Promise<void>;
}
