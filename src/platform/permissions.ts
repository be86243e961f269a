import { Linking, Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';

import type { PermissionName, Permissions, PermissionStatus } from '@/types/services';

const PERMISSION_BY_NAME: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'refused',
  unavailable: 'unavailable',
};

export const permissions: Permissions = {
  checkPermission: async name => STATUS_BY_NATIVE_STATUS[await check(PERMISSION_BY_NAME[name])],

  async requestPermission(name) {
    const status = STATUS_BY_NATIVE_STATUS[await request(PERMISSION_BY_NAME[name])];
    // Android answers a first refusal with `denied`, because it would ask again.
    return status === 'requestable' ? 'refused' : status;
  },

  openSettings: () => Linking.openSettings(),
};
