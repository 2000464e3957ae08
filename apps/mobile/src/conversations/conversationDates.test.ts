import { formatResultTime } from './conversationDates';

const NOW = new Date(2026, 5, 15, 12);

test('a result from yesterday names the day', () => {
  expect(formatResultTime(new Date(2026, 5, 14, 23), NOW)).toBe('Yesterday');
});

test('a result from a past year names the year', () => {
  expect(formatResultTime(new Date(2024, 2, 3), NOW)).toContain('2024');
});

test('a result from this year omits the year', () => {
  expect(formatResultTime(new Date(2026, 2, 3), NOW)).not.toContain('2026');
});
