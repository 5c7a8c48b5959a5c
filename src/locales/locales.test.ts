import * as en from './en';
import { TRANSLATORS } from './use-translation';
import * as zh from './zh';

function listTexts(namespace, prefix = '') {
  return Object.entries(namespace).flatMap(([key, value]) => {
    const text = typeof value === 'string' ? value : value.one && value.other;
    return text ? [[prefix + key, text]] : listTexts(value, `${prefix}${key}.`);
  });
}

function listPlaceholders(namespace) {
  return Object.fromEntries(listTexts(namespace).map(([key, text]) => [key, new Set(text.match(/%{\w+}/g))]));
}

test('each Chinese text has the placeholders of its English text', () => {
  expect(listPlaceholders(zh)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', '5 Mar 2099, 13:00'],
  ['zh', '2099年3月5日 13:00'],
])('a local time keeps the clock time of its city in %s', (language, expected) => {
  expect(TRANSLATORS[language].formatLocalTime('2099-03-05T13:00:00+08:00')).toBe(expected);
});

test("a user's text is inserted literally", () => {
  const name = '$& $1 %{name}';
  expect(TRANSLATORS.en.t('travel.approval.approved', { name })).toBe(`Approved by ${name}`);
});
