import InfinityIcon from 'lucide-react-native/icons/infinity';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Card } from '../../../components/Card';
import { ChoiceCard } from '../../../components/ChoiceCard';
import { TextField } from '../../../components/form/TextField';
import { Grid } from '../../../components/Grid';
import { Stack } from '../../../components/Stack';
import { ThemedText } from '../../../components/ThemedText';
import {
  GOAL_PRESETS,
  MAX_GOAL_DAYS,
  type GoalValues,
} from '../../../domain/goal';
import { formatCount } from '../../../utils/formatCount';
import type { FieldsProps } from './FieldsProps';

const PRESET_NAMES = {
  14: '2 weeks',
  30: '1 month',
  60: '2 months',
  90: '3 months',
};

export function GoalFields({
  values: { goalChoice, customGoal },
  errors,
  onChange,
}: FieldsProps<GoalValues>): ReactElement {
  return (
    <Stack gap="md" role="radiogroup" aria-label="Your goal">
      <Grid>
        {GOAL_PRESETS.map(days => {
          const isSelected = goalChoice === days;
          return (
            <PresetCard
              key={days}
              role="radio"
              aria-checked={isSelected}
              isSelected={isSelected}
              onPress={() => onChange({ goalChoice: days })}
            >
              <ThemedText
                variant="title"
                color={isSelected ? 'primaryText' : 'text'}
              >
                {days}
              </ThemedText>
              <ThemedText
                variant="caption"
                color="secondaryText"
                align="center"
              >
                days · {PRESET_NAMES[days]}
              </ThemedText>
            </PresetCard>
          );
        })}
      </Grid>
      <ChoiceCard
        icon={Pencil}
        title="My own number"
        subtitle={`1 to ${formatCount(MAX_GOAL_DAYS, 'day')}`}
        isSelected={goalChoice === 'custom'}
        onPress={() => onChange({ goalChoice: 'custom' })}
      />
      {goalChoice === 'custom' && (
        <TextField
          label="Number of days"
          inputMode="numeric"
          autoFocus={customGoal === ''}
          value={customGoal}
          error={errors.customGoal}
          onChangeText={text => onChange({ customGoal: text })}
        />
      )}
      <ChoiceCard
        icon={InfinityIcon}
        title="No end date"
        subtitle="Just keep counting"
        isSelected={goalChoice === 'open'}
        onPress={() => onChange({ goalChoice: 'open' })}
      />
    </Stack>
  );
}

const PresetCard = styled(Card)`
  flex-grow: 1;
  align-items: center;
  gap: 0px;
  padding-left: 4px;
  padding-right: 4px;
`;
