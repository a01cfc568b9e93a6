import Circle from 'lucide-react-native/icons/circle';
import { useContext, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useAccessibilityFocus } from '../../components/hooks/useAccessibilityFocus';
import { useIsLargeText } from '../../components/hooks/useIsLargeText';
import { FocusedFieldContext } from '../../components/screen/FormScrollView';
import { Inline, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { ThemedText } from '../../components/ThemedText';
import { getUrgeType } from '../../content/urgeTypes';
import type { UrgeTypeId } from '../../domain/records';
import { useAppSelector } from '../../store/hooks';
import { selectMostHelpfulAction } from '../../store/selectors/urgeInsights';
import { spacing } from '../../theme/spacing';
import { HelpedBeforeTag } from './OptionTile';

interface NextStepCardProps {
  urgeType: UrgeTypeId;
  isDone: boolean;
  onToggle(): void;
  onChangeType(): void;
}

/** It scrolls itself into view, since a long reason or large text puts it below the first screenful. */
export function NextStepCard({
  urgeType,
  isDone,
  onToggle,
  onChangeType,
}: NextStepCardProps): ReactElement {
  const { label, nextStep, detail } = getUrgeType(urgeType);
  const helpfulAction = useAppSelector(selectMostHelpfulAction);
  const keepInView = useContext(FocusedFieldContext);
  const isLargeText = useIsLargeText();
  const cardRef = useRef<View>(null);
  const stepRef = useAccessibilityFocus();
  return (
    <View ref={cardRef} onLayout={() => keepInView(cardRef.current)}>
      <Card style={!isLargeText && styles.card}>
        <Inline wraps justify="space-between">
          <Tag label={label} />
          <Button
            variant="text"
            size="small"
            label="Change"
            style={styles.changeButton}
            onPress={onChangeType}
          />
        </Inline>
        <Stack ref={stepRef} accessible gap="xs">
          <ThemedText variant="heading">{nextStep}</ThemedText>
          <ThemedText color="secondaryText">{detail}</ThemedText>
        </Stack>
        <Inline wraps gap="sm">
          <Chip
            label="I did this"
            icon={Circle}
            isSelected={isDone}
            onPress={onToggle}
          />
          {helpfulAction === 'nextStep' && <HelpedBeforeTag />}
        </Inline>
      </Card>
    </View>
  );
}

// The "Change" button brings its own padding, which these values offset. At large text it wraps below the tag.
const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  changeButton: { marginHorizontal: -spacing.md },
});
