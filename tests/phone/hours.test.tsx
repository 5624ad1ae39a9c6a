import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { formatDay, formatDaySpan, shiftDay, today } from '@/lib/domain/time';
import { aTask } from '@/tests/support/logbook';
import { startPhoneApp } from '@/tests/support/phoneApp';

const SLOW = { timeout: 20_000 };

test('the Dashboard follows the date, and Hours draws and zooms its trend', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  const day = today();
  await startPhoneApp({
    aircraft: [{ id: 'plane', registration: 'G-ABCD' }],
    task: [aTask('plane', { startAt: `${shiftDay(day, -29)}T08:00:00+00:00` })],
    workSession: [{ id: 'course', date: day, hours: 6, note: 'Human factors course' }],
  });
  await screen.findByText('8.5 h', {}, SLOW);
  expect(screen.getByTestId('tile-Line')).toHaveTextContent(/1Line/);

  const tomorrow = shiftDay(day, 1);
  jest.setSystemTime(new Date(`${tomorrow}T12:00`));
  await act(async () => {
    for (const [event, listener] of listening.mock.calls) if (event === 'change') listener('active');
  });
  await screen.findByText(formatDay(tomorrow));
  await screen.findByText('6 h', {}, SLOW);
  expect(screen.getByTestId('tile-Line')).toHaveTextContent(/0Line/);

  fireEvent.press(screen.getByTestId('trend-card'));
  await screen.findByText('Human factors course', {}, SLOW);
  const chart = screen.getByRole('img', { name: `Hours per day. ${formatDay(day)}: 6 h` });
  await within(chart).findByTestId('chart-bars', { includeHiddenElements: true }, SLOW);

  const fingers = { numberOfPointers: 2, focalX: 0 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-pinch'), [
      { ...fingers, state: State.BEGAN },
      { ...fingers, state: State.ACTIVE, scale: 1 },
      { ...fingers, state: State.ACTIVE, scale: 3 },
      { ...fingers, state: State.END, scale: 3 },
    ]),
  );
  expect(screen.getByText(formatDaySpan(shiftDay(tomorrow, -29), shiftDay(tomorrow, -20)))).toBeVisible();
});
