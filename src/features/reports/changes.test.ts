import { calculateChange } from './changes';

test('an amount changes by a percentage of its previous value', () => {
  const change = calculateChange('spend_fen', { spend_fen: 900_00 }, { spend_fen: 800_00 });

  expect(change).toMatchObject({ value: 12.5, unit: 'percent' });
});

test('the compliance rate changes by percentage points', () => {
  const change = calculateChange('compliance_rate', { compliance_rate: 0.5 }, { compliance_rate: 0.8 });

  expect(change).toMatchObject({ value: -30, unit: 'percentagePoints' });
});

test('a decrease in missed savings has the success tone', () => {
  const change = calculateChange('missed_savings_fen', { missed_savings_fen: 1 }, { missed_savings_fen: 2 });

  expect(change.tone).toBe('success');
});

test.each([0, -100_00])('a previous spend of %d fen gives no change', (previousFen) => {
  expect(calculateChange('spend_fen', { spend_fen: 900_00 }, { spend_fen: previousFen })).toBeUndefined();
});
