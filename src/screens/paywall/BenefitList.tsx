import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/history';
import MessageCircleDashed from 'lucide-react-native/icons/message-circle-dashed';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { IconCircle } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { ProFeature } from '../../domain/freeLimits';

interface Benefit {
  icon: LucideIcon;
  label: string;
  features: ProFeature[];
}

const BENEFITS: Benefit[] = [
  { icon: BookOpen, label: 'All twelve sessions', features: ['sessions'] },
  {
    icon: NotebookPen,
    label: 'Unlimited entries in all three lists',
    features: ['journalEntries', 'incidentEntries', 'triggers'],
  },
  {
    icon: MessageCircleDashed,
    label: 'Unlimited pretend messages',
    features: ['pretendMessages'],
  },
  {
    icon: History,
    label: 'Counts, milestones, badges and checks, with no time limit',
    features: ['history'],
  },
  { icon: Palette, label: '30+ themes', features: ['themes'] },
];

/** What Pro unlocks, with emphasis on the benefit that removes the limit on `feature`. */
export function BenefitList({
  feature,
}: {
  feature?: ProFeature;
}): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Stack gap={isLargeText ? 'lg' : 'sm'}>
      {BENEFITS.map(({ icon, label, features }) => {
        const isEmphasized = feature && features.includes(feature);
        return (
          <Inline key={label} gap="md">
            <IconCircle icon={icon} size="small" />
            <ThemedText
              weight={isEmphasized ? 'semibold' : 'regular'}
              color={isEmphasized ? 'primaryText' : 'text'}
            >
              {label}
            </ThemedText>
          </Inline>
        );
      })}
    </Stack>
  );
}
