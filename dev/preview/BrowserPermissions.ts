import type {
  DevicePermission,
  DevicePermissions,
} from '@core/permissions/DevicePermissions';

export class BrowserPermissions implements DevicePermissions {
  async requestPermission(permission: DevicePermission): Promise<boolean> {
    // The file chooser that replaces the camera and the library needs no permission.
    if (permission !== 'microphone') {
      return true;
    }
    try {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      return false;
    }
  }

  async openSettings(): Promise<void> {
    console.info('Allow the microphone in the site settings of the browser.');
  }
}
