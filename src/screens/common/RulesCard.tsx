import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Inline } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { useProfile } from '../../hooks/useCount';

export function RulesCard(): ReactElement | null {
  const { rules } = useProfile();
  if (rules.length === 0) {
    return null;
  }
  return (
    <Card>
      <ThemedText role="heading" variant="label">
        Your rules
      </ThemedText>
      {rules.map((rule, index) => (
        <Inline key={index} gap="sm">
          <Icon icon={Check} color="primaryText" size={18} />
          <ThemedText>{rule}</ThemedText>
        </Inline>
      ))}
    </Card>
  );
}
