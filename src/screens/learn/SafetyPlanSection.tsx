import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Footprints from 'lucide-react-native/icons/footprints';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { IconCircle } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { SafetyPlanValues } from '../../domain/safetyPlan';

type FieldName = keyof SafetyPlanValues;

export const SECTIONS: Record<
  FieldName,
  { title: string; icon: LucideIcon; hint: string }
> = {
  contacts: {
    title: 'Safe contacts',
    icon: Users,
    hint: 'People you trust. Add a number and you can call it from your plan. Keep the numbers on paper too.',
  },
  places: {
    title: 'Safe places',
    icon: MapPin,
    hint: "Where you could go, by day and at night, and how you would get there. Include one place they wouldn't think to look.",
  },
  items: {
    title: 'Items to pack',
    icon: Backpack,
    hint: 'ID, money, keys, medication, a charger, and what children or pets need. Getting out matters more than any bag.',
  },
  codeWord: {
    title: 'Code word',
    icon: KeyRound,
    hint: 'An everyday word you agree on with someone you trust, and what it asks them to do.',
  },
  steps: {
    title: 'Steps',
    icon: Footprints,
    hint: 'What you would do first, and then next. Short lines are easier to follow when you are scared.',
  },
};

interface SafetyPlanSectionProps {
  fieldName: FieldName;
  isHintShown?: boolean;
  /** A control beside the title. */
  trailing?: ReactNode;
}

/** The card of one field, in the editor and in the reading view. */
export function SafetyPlanSection({
  fieldName,
  isHintShown = false,
  trailing,
  children,
}: PropsWithChildren<SafetyPlanSectionProps>): ReactElement {
  const { title, icon, hint } = SECTIONS[fieldName];
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Inline gap="md">
        {!isLargeText && <IconCircle icon={icon} tone="success" size="small" />}
        <Stack isFlexible>
          <ThemedText role="heading" variant="label">
            {title}
          </ThemedText>
        </Stack>
        {trailing}
      </Inline>
      {isHintShown && (
        <ThemedText variant="caption" color="secondaryText">
          {hint}
        </ThemedText>
      )}
      {children}
    </Card>
  );
}
