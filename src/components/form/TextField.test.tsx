import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { renderComponent } from '../../../test/renderComponent';
import { FormScrollView } from '../screen/FormScrollView';
import { TextField } from './TextField';

describe('a multiline TextField', () => {
  it.each(['minHeight', 'maxHeight'])(
    'keeps its %s within a viewport that the keyboard has reduced',
    async styleName => {
      const viewportHeight = 140;
      await renderComponent(
        <FormScrollView testID="form">
          <TextField label="Reason" value="" lineCount={5} />
        </FormScrollView>,
      );

      fireEvent(screen.getByTestId('form'), 'layout', {
        nativeEvent: { layout: { height: viewportHeight } },
      });

      const style = StyleSheet.flatten(
        screen.getByLabelText('Reason').props.style,
      );
      expect(style[styleName]).toBeLessThan(viewportHeight);
    },
  );
});
