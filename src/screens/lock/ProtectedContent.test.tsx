import { render } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { useBackButton } from '../../components/hooks/useBackButton';
import { ServicesContext } from '../../services/Services';
import { ProtectedContent } from './ProtectedContent';

function BackHandlerProbe({ onPress }: { onPress(): void }): null {
  useBackButton(onPress);
  return null;
}

describe('ProtectedContent', () => {
  it.each([
    [true, 0],
    [false, 1],
  ])(
    'with isLocked %s passes %i Back presses to its children',
    (isLocked, expectedCount) => {
      const services = createTestServices();
      const onPress = jest.fn();
      render(
        <ServicesContext value={services}>
          <ProtectedContent isLocked={isLocked}>
            <BackHandlerProbe onPress={onPress} />
          </ProtectedContent>
        </ServicesContext>,
      );

      services.backButton.press();

      expect(onPress).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
