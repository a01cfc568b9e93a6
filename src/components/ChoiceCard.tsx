import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import type { PressHandler } from './Touchable';

interface ChoiceCardProps
  extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isSelected: boolean;
  onPress: PressHandler;
}

/** One option of a single choice. */
export function ChoiceCard({
  isSelected,
  onPress,
  ...rowProps
}: ChoiceCardProps): ReactElement {
  const mark = (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'primaryText' : 'inputBorder'}
      size={24}
    />
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      onPress={onPress}
    >
      <Row trailing={mark} {...rowProps} />
    </Card>
  );
}
