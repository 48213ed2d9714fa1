import {matchesSearchText} from '@/utils/searchText';

test.each([
  ['Zoë Hartley', '  ZOE '],
  ['Łukasz Nowak', 'lukasz'],
  ['Søren Weiß', 'soren weiss'],
  ['Sean O’Brien', "o'brien"],
  ['Дмитрий Ёлкин', 'елкин дм'],
  ['Alexandria Featherstone-Wright', 'featherstone wright'],
  ['Tom Reyes', ''],
])('"%s" matches "%s"', (name, searchText) => {
  expect(matchesSearchText(name, searchText)).toBe(true);
});

test('a name must contain every word', () => {
  expect(matchesSearchText('Tom Reyes', 'tom holt')).toBe(false);
});
