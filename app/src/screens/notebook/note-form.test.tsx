import '@/locales/i18n';
import { noteFormOf, noteFormSchema } from './note-form';

test('a due date in 9999 gets its error beside its field', () => {
  const typed = { ...noteFormOf(undefined), title: 'Boiler', hasDue: true, dueDay: '9999-12-31' };
  expect(noteFormSchema(undefined, false).safeParse(typed).error.issues).toMatchObject([
    { path: ['dueDay'], message: `Enter a year from 1970 to ${new Date().getFullYear() + 30}.` },
  ]);
});
