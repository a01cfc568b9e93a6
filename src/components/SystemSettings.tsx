import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import type { DeviceLocale } from '../services/DeviceLocale';
import { useServices } from '../services/Services';
import {
  createDateFormatter,
  type DateFormatter,
} from '../utils/dateFormatter';

const DateFormatterContext = createContext<DateFormatter | null>(null);
const ReduceMotionContext = createContext(false);
const FontScaleContext = createContext(1);

function createLocaleFormatter(locale: DeviceLocale): DateFormatter {
  const { languageTag, uses24HourClock } = locale.getSettings();
  return createDateFormatter(languageTag, uses24HourClock);
}

function getLocaleKey(locale: DeviceLocale): string {
  return JSON.stringify([locale.getSettings(), new Date().getTimezoneOffset()]);
}

/** Reads the phone's locale, text size and Reduce Motion settings once for all components, and follows changes. */
export function SystemSettingsProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { locale, lifecycle, useFontScale } = useServices();
  const fontScale = useFontScale();
  const [dateFormatter, setDateFormatter] = useState(() =>
    createLocaleFormatter(locale),
  );
  const [isReduceMotionEnabled, setIsReduceMotionEnabled] = useState(false);

  useEffect(() => {
    let localeKey = getLocaleKey(locale);
    return lifecycle.subscribe(() => {
      if (getLocaleKey(locale) !== localeKey) {
        localeKey = getLocaleKey(locale);
        setDateFormatter(createLocaleFormatter(locale));
      }
    });
  }, [locale, lifecycle]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduceMotionEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduceMotionEnabled,
    );
    return () => subscription.remove();
  }, []);

  return (
    <DateFormatterContext value={dateFormatter}>
      <ReduceMotionContext value={isReduceMotionEnabled}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </ReduceMotionContext>
    </DateFormatterContext>
  );
}

export function useDateFormatter(): DateFormatter {
  const dateFormatter = useContext(DateFormatterContext);
  if (dateFormatter === null) {
    throw new Error('useDateFormatter requires a SystemSettingsProvider');
  }
  return dateFormatter;
}

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}

export function useSystemFontScale(): number {
  return useContext(FontScaleContext);
}
