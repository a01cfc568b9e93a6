import { Linking, Platform } from 'react-native';
import { getDeviceType, hasSystemFeature } from 'react-native-device-info';
import type { Dialer } from '../services/Dialer';

export const phoneDialer: Dialer = {
  async canCall() {
    if (Platform.OS === 'android') {
      return hasSystemFeature('android.hardware.telephony');
    }
    // canOpenURL requires "tel" in LSApplicationQueriesSchemes.
    return getDeviceType() === 'Handset' && Linking.canOpenURL('tel:');
  },

  async call(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },

  async text(phoneNumber, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
    await Linking.openURL(`sms:${phoneNumber}${query}`);
  },
};
