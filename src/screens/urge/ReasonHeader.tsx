import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { IllustratedHeader } from '../../components/scene/IllustratedHeader';
import { TopBar } from '../../components/screen/TopBar';
import { Stack } from '../../components/Stack';
import { ThemedText } from '../../components/ThemedText';
import { useProfile } from '../../hooks/useCount';
import { spacing } from '../../theme/spacing';
import { HelpButton } from '../common/HelpButton';

interface ReasonHeaderProps {
  /** Attaches to the reason, for screen reader focus. */
  reasonRef: Ref<View>;
  onHelp(): void;
}

/** A longer reason drops to reading size. */
const MAX_LARGE_REASON_LENGTH = 120;

export function ReasonHeader({
  reasonRef,
  onHelp,
}: ReasonHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { reason } = useProfile();
  const isLong = reason.length > MAX_LARGE_REASON_LENGTH;
  return (
    <IllustratedHeader horizonHeight={36} sunRise={0} isFullWidth>
      <TopBar
        exitKind="close"
        isOnScene
        isInColumn
        trailing={<HelpButton onPress={onHelp} />}
        onExit={navigation.goBack}
      />
      <Stack ref={reasonRef} accessible gap="xs" style={styles.reason}>
        <ThemedText variant="smallLabel" weight="regular" color="onScene">
          You wrote this for right now
        </ThemedText>
        <ThemedText
          variant={isLong ? 'reading' : 'subtitle'}
          weight={isLong ? 'medium' : 'semibold'}
          color="onScene"
        >
          “{reason}”
        </ThemedText>
      </Stack>
    </IllustratedHeader>
  );
}

const styles = StyleSheet.create({ reason: { paddingLeft: spacing.xs } });
