import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform } from 'react-native';
import { getTimeZone } from 'react-native-localize';

import type { SystemPush } from './push.types';

let token: Promise<string | null> | undefined;

/** Asked once a launch, as Apple advises. With no connection the answer waits for one. */
const requestToken = (): Promise<string | null> =>
  (token ??= new Promise((resolve) => {
    const refused = (): void => resolve(null);
    PushNotificationIOS.addEventListener('register', resolve);
    PushNotificationIOS.addEventListener('registrationError', refused);
    PushNotificationIOS.requestPermissions({ alert: true, sound: true }).catch(refused);
  }));

/** Android has no push without a vendor's SDK. */
export const systemPush: SystemPush | null =
  Platform.OS === 'ios' ? { requestToken, timeZone: getTimeZone } : null;
