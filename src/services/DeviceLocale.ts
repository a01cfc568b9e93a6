export interface LocaleSettings {
  /** BCP 47 tag, such as "en-GB". */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code, such as "GB". */
  regionCode: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}
