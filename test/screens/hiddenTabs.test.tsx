import { addRecord, button, card, launch, screen, tab, tap } from '@/test/support/screens';

const READINGS = {
  albumsOf: jest.requireActual('@/lib/views/albums'),
  calendarOf: jest.requireActual('@/lib/views/calendar'),
  deckOf: jest.requireActual('@/lib/views/deck'),
  slicesOf: jest.requireActual('@/lib/views/slices'),
  timelineOf: jest.requireActual('@/lib/views/timeline'),
};

async function readingsDuring(work) {
  const spies = Object.entries(READINGS).map(([name, module]) => [name, jest.spyOn(module, name)]);
  await work();
  const called = spies.filter(([, spy]) => spy.mock.calls.length > 0).map(([name]) => name);
  for (const [, spy] of spies) spy.mockRestore();
  return called;
}

test('a save is read only by the tab in front, and the others have it on return', async () => {
  await launch();
  for (const name of ['Spending', 'Recap', 'Dashboard', 'Calendar']) await tap(tab(name));
  expect(await readingsDuring(() => addRecord({ amount: '4500' }))).toEqual(['calendarOf']);
  expect(await readingsDuring(() => tap('Next month'))).toEqual(['calendarOf']);
  await tap('Previous month');

  await tap(tab('Spending'));
  expect(button('café, 1 record')).toBeVisible();
  await tap(tab('Spending'));
  expect(button('café, ₩4,500')).toBeVisible();
  expect(await readingsDuring(() => addRecord({ amount: '500', tags: ['meal'] }))).toEqual(['timelineOf']);

  await tap(tab('Recap'));
  expect(card('meal, ₩500')).toBeVisible();
  for (const name of ['Dashboard', 'Calendar']) {
    await tap(tab(name));
    expect(screen.getByTestId('month-total')).toHaveTextContent('Total₩5,000');
  }
});
