import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { TEST_PIN } from './fake-api/factories';
import { advanceTime } from './render-app';

export async function pressKeypad(digits: string, testId = 'amount-keypad'): Promise<void> {
  for (const digit of digits) {
    const keypad = within(await screen.findByTestId(testId));
    await act(async () => fireEvent.press(keypad.getByRole('button', { name: digit })));
  }
}

export async function enterPin(pin = TEST_PIN): Promise<void> {
  await pressKeypad(pin, 'pin-keypad');
}

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, value));
  }
}

/** Continues from the review, enters the PIN and waits for the outcome. */
export async function confirmPayment(): Promise<void> {
  await pressButton('Continuar');
  await enterPin();
  await advanceTime(500);
}
