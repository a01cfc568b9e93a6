import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../services/DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getSettings: () => ({
    languageTag: getLocales()[0].languageTag,
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
