import type {
  DevicePermission,
  DevicePermissions,
} from '@core/permissions/DevicePermissions';

export class FakePermissions implements DevicePermissions {
  readonly deniedPermissions = new Set<DevicePermission>();
  readonly requestedPermissions: DevicePermission[] = [];
  hasOpenedSettings = false;

  async requestPermission(permission: DevicePermission): Promise<boolean> {
    this.requestedPermissions.push(permission);
    return !this.deniedPermissions.has(permission);
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }
}
