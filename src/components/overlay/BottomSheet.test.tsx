import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, TextInput } from 'react-native';

import { UiProvider } from '../UiProvider';
import { BottomSheet } from './BottomSheet';

function Sheets({ titles }) {
  return (
    <UiProvider>
      {titles.map((title) => (
        <BottomSheet key={title} title={title} onClose={() => {}}>
          <TextInput aria-label={`${title} field`} />
        </BottomSheet>
      ))}
    </UiProvider>
  );
}

test('sits above a keyboard that was open before it', async () => {
  render(<Sheets titles={[]} />);
  const getContainer = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  await act(async () => {
    fireEvent(getContainer(), 'layout', { persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 544, height: 300 },
    });
  });

  screen.rerender(<Sheets titles={['Note']} />);

  expect(getContainer()).toHaveStyle({ paddingBottom: 300 });
});

test('keeps its content mounted when a sheet beneath it closes', () => {
  render(<Sheets titles={['Lower', 'Upper']} />);
  const field = screen.getByLabelText('Upper field');

  screen.rerender(<Sheets titles={['Upper']} />);

  expect(screen.getByLabelText('Upper field') === field).toBe(true);
});
