import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Waits for the button, presses it, and lets the promises that the press started settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // `press` returns the handler's promise, which may stay pending until the test acts again.
  await act(async () => void fireEvent.press(button));
}
