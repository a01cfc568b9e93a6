import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import PenLine from 'lucide-react-native/icons/pen-line';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useLatestCallback } from '../components/hooks/useLatestCallback';
import { Icon } from '../components/Icon';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH } from '../theme/spacing';

const TAB_ICONS: Record<string, LucideIcon> = {
  Home: House,
  Write: PenLine,
  Learn: BookOpen,
  Progress: ChartColumn,
  Settings,
};

interface TabButtonProps {
  name: string;
  isSelected: boolean;
  onSelect(name: string): void;
}

const TabButton = memo(function RenderTabButton({
  name,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const color = isSelected ? 'primaryText' : 'secondaryText';
  return (
    <Tab role="tab" aria-selected={isSelected} onPress={() => onSelect(name)}>
      <Icon icon={TAB_ICONS[name]} color={color} size={24} />
      <ThemedText
        variant="micro"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
      >
        {name}
      </ThemedText>
    </Tab>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const selectTab = useLatestCallback((name: string) =>
    navigation.navigate(name),
  );
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          isSelected={index === state.index}
          onSelect={selectTab}
        />
      ))}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  justify-content: center;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  max-width: ${MAX_CONTENT_WIDTH / 5}px;
  min-height: ${CONTROL_HEIGHT}px;
  padding-top: 4px;
`;
