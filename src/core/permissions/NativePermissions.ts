import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {DevicePermission, DevicePermissions} from './DevicePermissions';

type SystemPermissions = Record<DevicePermission, Permission | null>;

const IOS_PERMISSIONS: SystemPermissions = {
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
  photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
};

const ANDROID_PERMISSIONS: SystemPermissions = {
  camera: PERMISSIONS.ANDROID.CAMERA,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
  // The system photo picker needs no permission.
  photos: null,
};

export class NativePermissions implements DevicePermissions {
  async requestPermission(permission: DevicePermission): Promise<boolean> {
    const systemPermissions =
      Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
    const systemPermission = systemPermissions[permission];
    if (systemPermission === null) {
      return true;
    }
    const status = await request(systemPermission);
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  }

  openSettings(): Promise<void> {
    return openSettings('application');
  }
}
