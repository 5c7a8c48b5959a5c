import { mergeChanges } from './merge-changes';

test('a field that only someone else changed keeps their value', () => {
  const initial = { role: 'admin', department: 'Sales' };

  const merged = mergeChanges(
    initial,
    { ...initial, department: 'Legal' },
    { ...initial, role: 'traveller' },
  );

  expect(merged).toEqual({ role: 'traveller', department: 'Legal' });
});

test("a field that both changed takes the user's value", () => {
  expect(mergeChanges({ budget: 1 }, { budget: null }, { budget: 3 })).toEqual({ budget: null });
});

test('nested objects merge by key', () => {
  const merged = mergeChanges({ caps: { a: 1, b: 1 } }, { caps: { a: 2, b: 1 } }, { caps: { a: 1, b: 3 } });

  expect(merged).toEqual({ caps: { a: 2, b: 3 } });
});

test('adding an item does not restore one that someone else removed', () => {
  expect(mergeChanges(['a.cn', 'b.cn'], ['a.cn', 'b.cn', 'c.cn'], ['b.cn'])).toEqual(['b.cn', 'c.cn']);
});

test('removing an item keeps one that someone else added', () => {
  expect(mergeChanges(['a.cn'], [], ['a.cn', 'b.cn'])).toEqual(['b.cn']);
});
