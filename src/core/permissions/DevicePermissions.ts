export type DevicePermission = 'camera' | 'microphone' | 'photos';

export interface DevicePermissions {
  /** Shows the system prompt on first use. Resolves with `false` if the user has denied access. */
  requestPermission(permission: DevicePermission): Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
