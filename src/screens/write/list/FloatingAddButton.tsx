import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { ContentColumn } from '../../../components/screen/ContentColumn';
import { Tag } from '../../../components/Tag';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import type { AddRecordAction } from '../../../hooks/useAddRecord';
import { CONTROL_HEIGHT, radii, spacing } from '../../../theme/spacing';

export function FloatingAddButton({
  isLocked,
  addRecord,
}: AddRecordAction): ReactElement {
  return (
    <ContentColumn align="flex-end" style={styles.layer}>
      <Pill style={styles.shadow} onPress={addRecord}>
        <Icon icon={Plus} color="onPrimary" />
        <ThemedText variant="label" weight="semibold" color="onPrimary">
          Add
        </ThemedText>
        {isLocked && <Tag label="Pro" />}
      </Pill>
    </ContentColumn>
  );
}

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  min-height: ${CONTROL_HEIGHT}px;
  padding: 0 ${spacing.xxl}px 0 ${spacing.xl}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    bottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  shadow: { boxShadow: '0 6px 16px rgba(8, 9, 26, 0.25)' },
});
