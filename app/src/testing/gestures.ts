import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Presses a control once it is there and enabled. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function type(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
