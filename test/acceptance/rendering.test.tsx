import { screen } from '@testing-library/react-native';

import * as touchableModule from '@/components/ui/Touchable';

import { advanceTo, pressTestId, resumeCase } from '../app-driver';
import { EPINEPHRINE, createNote } from '../case-builder';

// Every button and every timeline row renders a Touchable.
const renderTouchable = jest.spyOn(touchableModule, 'Touchable');
const countRowRenders = () =>
  renderTouchable.mock.calls.filter(([{ testID }]) => testID === 'timeline-event').length;

async function resumeCaseWithEvents(eventCount) {
  const notes = Array.from({ length: eventCount - 1 }, (_, index) => [
    1,
    createNote(`Note ${index}`),
  ]);
  await resumeCase([[0, EPINEPHRINE], ...notes]);
  await advanceTo(5);
  renderTouchable.mockClear();
}

test('a timer tick renders no button and no timeline row', async () => {
  await resumeCaseWithEvents(60);

  await advanceTo(10);

  expect(screen.getByTestId('elapsed-time')).toHaveTextContent('00:10');
  expect(renderTouchable).not.toHaveBeenCalled();
});

test.each([60, 600])(
  'with %d events, a new entry renders its own row and the one that loses Undo',
  async (eventCount) => {
    await resumeCaseWithEvents(eventCount);

    await pressTestId('log-shock');

    expect(countRowRenders()).toBe(2);
  },
);
