import { expect, test } from 'vitest';
import { doubtAboutSending } from '.';

const entry = (reading, consumption = [1n]) => ({ consumption, reading: { takenOn: '2025-02-01', ...reading } });

test('a reading is sent by default only while it is new, sound and unsent', () => {
  expect(doubtAboutSending(entry(), '2025-02-28')).toBeNull();
  expect(doubtAboutSending(entry(), '2025-03-01')).toBe('old');
  expect(doubtAboutSending(entry({ submittedAt: '2025-02-01T12:00:00.000Z' }), '2025-02-01')).toBe('sent');
  expect(doubtAboutSending(entry({}, null), '2025-02-01')).toBe('needs-review');
});

test('a reading that was marked as sent with no figures counts as changed if it was entered again later', () => {
  const submittedAt = '2025-02-01T12:00:00.000Z';
  expect(doubtAboutSending(entry({ submittedAt, enteredAt: '2025-02-01T11:00:00.000Z' }), '2025-06-01')).toBe('sent');
  expect(doubtAboutSending(entry({ submittedAt, enteredAt: '2025-02-01T13:00:00.000Z' }), '2025-06-01')).toBeNull();
});
