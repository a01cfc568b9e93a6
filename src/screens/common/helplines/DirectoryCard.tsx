import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showToast } from '../../../components/Toast';
import type { HelplineDirectory } from '../../../content/helplines';
import { useServices } from '../../../services/Services';
import { ServiceSummary } from './ServiceSummary';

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
      <ServiceSummary
        name={name}
        audience={audience}
        note="Can show in your browser's history"
      />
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
