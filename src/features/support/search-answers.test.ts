import { TRANSLATORS } from '@/locales/use-translation';

import { searchAnswers } from './search-answers';

function searchIds(language, search) {
  return searchAnswers(TRANSLATORS[language], search).map(({ id }) => id);
}

test('a match in a question precedes matches in answers', () => {
  expect(searchIds('en', 'points')).toEqual(['points', 'processing', 'waitlist']);
});

test('terms match in any order and case, without punctuation', () => {
  expect(searchIds('en', 'Waitlist  TRAIN?')).toEqual(['waitlist']);
});

test('a Chinese term matches inside a sentence', () => {
  expect(searchIds('zh', '护照')).toEqual(['documents']);
});

test('one unknown term leaves no answers', () => {
  expect(searchIds('en', 'train submarine')).toEqual([]);
});
