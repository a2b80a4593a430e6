import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

// The engine and the lists update the screen in their own time, as they do on a phone.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

export const button = (name) => screen.findByRole('button', { name });

/** Waits until the button is enabled, and taps it. */
export const press = async (name, event) => {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => void fireEvent.press(screen.getByRole('button', { name }), event));
};
