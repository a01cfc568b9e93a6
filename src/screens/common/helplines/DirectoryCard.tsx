import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import { showToast } from '../../../components/Toast';
import type { HelplineDirectory } from '../../../content/helplines';
import { useServices } from '../../../services/Services';

export function DirectoryCard({
  directory: { name, url, audience },
}: {
  directory: HelplineDirectory;
}): ReactElement {
  const { urlOpener } = useServices();
  const hostname = url.split('/')[2];

  function openDirectory(): Promise<void> {
    return urlOpener
      .openUrl(url)
      .catch(() =>
        showToast(`We couldn't open a browser. Visit ${hostname}.`, 'error'),
      );
  }

  return (
    <Card>
      <Stack gap="xs">
        <ThemedText role="heading" variant="label">
          {name}
        </ThemedText>
        <ThemedText variant="caption">{audience}</ThemedText>
        <ThemedText variant="caption" color="secondaryText">
          Can show in your browser's history
        </ThemedText>
      </Stack>
      <Button
        role="link"
        variant="tonal"
        size="small"
        icon={ExternalLink}
        label={hostname}
        onPress={openDirectory}
      />
    </Card>
  );
}
