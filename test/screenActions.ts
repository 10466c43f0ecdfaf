import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PICKER_TEST_ID } from './fakes/views';

/** Outlasts the zero-delay timer with which React Query notifies components. */
const waitForTimers = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Waits until the app has stopped running SQL and has rendered the results. */
export async function waitUntilIdle({ failures }) {
  let idleRoundCount = 0;
  while (idleRoundCount < 3) {
    const statementCount = failures.getSqlStatementCount();
    await act(waitForTimers);
    idleRoundCount = failures.getSqlStatementCount() === statementCount ? idleRoundCount + 1 : 0;
  }
}

/** Waits for the element with this accessible name and role, and presses it. */
export async function press(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of the field with this label. */
export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Chooses `HH:mm` or `YYYY-MM-DD` in the open system picker, and confirms it. */
export async function choosePickerValue(value) {
  fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), value);
  if (Platform.OS === 'ios') await press('Done');
}
