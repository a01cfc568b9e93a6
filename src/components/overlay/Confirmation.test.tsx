import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TestServices } from '../../../test/createTestServices';
import { advanceTime, press, pressBackButton } from '../../../test/renderApp';
import { renderComponent } from '../../../test/renderComponent';
import { Button } from '../Button';
import { useConfirmation } from './Confirmation';

type Routes = { Editor: undefined; Other: undefined };

const TITLE = 'Delete this entry?';
const TestStack = createNativeStackNavigator<Routes>();
const navigationRef = createNavigationContainerRef<Routes>();
const onResult = jest.fn();

function EditorScreen(): ReactElement {
  const requestConfirmation = useConfirmation();
  const options = { title: TITLE, message: 'Message', confirmLabel: 'Delete' };
  return (
    <Button
      label="Ask"
      onPress={() => requestConfirmation(options).then(onResult)}
    />
  );
}

let services: TestServices;

beforeEach(async () => {
  onResult.mockClear();
  services = await renderComponent(
    <NavigationContainer ref={navigationRef}>
      <TestStack.Navigator>
        <TestStack.Screen name="Editor" component={EditorScreen} />
        <TestStack.Screen name="Other">{() => <View />}</TestStack.Screen>
      </TestStack.Navigator>
    </NavigationContainer>,
  );
  await press('Ask');
});

describe('useConfirmation', () => {
  it.each([
    ['Delete', true],
    ['Cancel', false],
  ])('resolves "%s" to %s', async (buttonName, expectedResult) => {
    await press(buttonName);

    expect(onResult.mock.calls).toEqual([[expectedResult]]);
  });

  it('resolves Android Back to false', async () => {
    await pressBackButton(services);

    expect(onResult.mock.calls).toEqual([[false]]);
  });

  it.each([
    ['loses focus', () => navigationRef.navigate('Other')],
    ['unmounts', () => screen.rerender(<View />)],
  ])('cancels the dialog when its screen %s', async (_, leaveScreen) => {
    act(leaveScreen);
    await advanceTime(1000);

    expect(onResult.mock.calls).toEqual([[false]]);
    expect(screen.queryByText(TITLE)).toBeNull();
  });
});
