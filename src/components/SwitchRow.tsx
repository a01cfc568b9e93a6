import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { radii } from '../theme/spacing';
import { Row, type RowProps } from './Row';

interface SwitchRowProps
  extends Omit<RowProps, 'onPress' | 'trailing' | 'value'> {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
}

/** A row that is one switch, so the whole row is the touch target. */
export function SwitchRow({
  isOn,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <Track $isOn={isOn}>
          <Thumb $isOn={isOn} />
        </Track>
      }
      {...rowProps}
    />
  );
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 50px;
  padding: 3px;
  border-radius: ${radii.round}px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.primary : theme.colors.inputBorder};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 24px;
  height: 24px;
  border-radius: 12px;
  background-color: ${({ theme, $isOn }) =>
    $isOn ? theme.colors.onPrimary : theme.colors.surface};
`;
