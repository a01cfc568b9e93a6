import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/Icon';
import { Inline, Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { useIsNarrowScreen } from './useIsNarrowScreen';

interface OptionTileProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  hasHelpedBefore?: boolean;
  onPress(): void;
}

export function HelpedBeforeTag(): ReactElement {
  return (
    <ThemedText variant="tag" color="success">
      Helped before
    </ThemedText>
  );
}

/** One cell of a Grid of choices. */
export function OptionTile({
  label,
  icon,
  tone,
  hasHelpedBefore = false,
  onPress,
}: OptionTileProps): ReactElement {
  const hasIcon = !useIsNarrowScreen();
  return (
    <Card style={styles.tile} onPress={onPress}>
      <Inline gap="sm">
        {hasIcon && <IconCircle icon={icon} tone={tone} size="small" />}
        <Stack isFlexible>
          <ThemedText variant="smallLabel">{label}</ThemedText>
          {hasHelpedBefore && <HelpedBeforeTag />}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 64,
    padding: spacing.md - 2,
  },
});
