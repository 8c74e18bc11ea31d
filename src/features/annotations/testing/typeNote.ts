import { fireEvent, screen } from 'expo-router/testing-library';

export function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Your note'), text);
}
