import { screen } from '@testing-library/react-native';
import { setTextSize, text } from '../support/app';
import { openPatient, startVaccination, waitingPatient } from '../support/stories';

beforeEach(() => setTextSize(2));

test('with large text, the allergies still stand over the scanner', async () => {
  await startVaccination(await waitingPatient({ allergies: ['egg'] }));
  await text('Enter manually');

  expect(await text('Allergies: egg')).toBeOnTheScreen();
});

test('with large text, next doses still say when they can be given', async () => {
  await openPatient(await waitingPatient());

  expect(screen.queryAllByText('Can be given today')).not.toEqual([]);
});
