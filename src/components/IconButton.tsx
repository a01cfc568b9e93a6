import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../theme/spacing';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The name that screen readers speak. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  fill,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Container aria-label={label} $fill={fill} {...touchableProps}>
      <Icon icon={icon} color={color} size={22} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $fill?: ColorName }>`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $fill }) =>
    $fill ? theme.colors[$fill] : 'transparent'};
`;
