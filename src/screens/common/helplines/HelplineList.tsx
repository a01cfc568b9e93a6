import Info from 'lucide-react-native/icons/info';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import {
  getCountryHelplines,
  getHelplineCountry,
  HELPLINE_COUNTRIES,
} from '../../../content/helplines';
import { useServices } from '../../../services/Services';
import { DirectoryCard } from './DirectoryCard';
import { EmergencyCard } from './EmergencyCard';
import { HelplineCard } from './HelplineCard';

/** True unless the device answers no, so that a slow or failed check never hides a call button. */
function useCanCall(): boolean {
  const { dialer } = useServices();
  const [canCall, setCanCall] = useState(true);
  useEffect(() => {
    dialer.canCall().then(setCanCall, () => setCanCall(true));
  }, [dialer]);
  return canCall;
}

/** The helplines by country. It needs no navigator, store or overlay host, and does not scroll. */
export function HelplineList(): ReactElement {
  const { locale } = useServices();
  const canCall = useCanCall();
  const [country, setCountry] = useState(() =>
    getHelplineCountry(locale.getSettings().regionCode),
  );
  const { emergencyNumber, helplines, directories } =
    getCountryHelplines(country);

  return (
    <Stack gap="md">
      <SegmentedControl
        label="Country"
        options={HELPLINE_COUNTRIES}
        value={country}
        onChange={setCountry}
      />
      <Stack key={country} gap="md">
        <EmergencyCard emergencyNumber={emergencyNumber} canCall={canCall} />
        {!canCall && (
          <Banner
            icon={Info}
            message="This device can't make calls. Dial these numbers from a phone."
          />
        )}
        <ThemedText variant="caption" color="secondaryText" align="center">
          Calls and texts can show in your phone's history.
        </ThemedText>
        {helplines.map(helpline => (
          <HelplineCard
            key={helpline.name}
            helpline={helpline}
            canCall={canCall}
          />
        ))}
        {directories.map(directory => (
          <DirectoryCard key={directory.name} directory={directory} />
        ))}
      </Stack>
    </Stack>
  );
}
