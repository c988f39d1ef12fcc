import { readEntries } from '@/stores/lists/read-entries';

const read = (text, kind = 'grocery') => readEntries({ id: 'list', name: 'Shop', kind }, text);

test.each([
  'milk, 2 limes and crème fraîche',
  'milk; 2 limes; crème fraîche;',
  '\ufeffmilk\r\n\r\n2\u00a0limes \r\ncre\u0300me frai\u0302che\r\n',
  'milk\r2\tlimes\rcrème fraîche',
  '- milk\n* 2 limes\n•crème fraîche',
  '1. milk\n2) 2 limes\n(3) crème fraîche',
  '# Saturday\n- [ ] milk\n- [x] 2 limes\n---\n☐ crème fraîche',
  'Shop:\n\nDairy and eggs:\n- Milk\n\nProduce:\n- 2 limes\n- Crème fraîche',
  'milk, 2 limes,\ncrème fraîche',
])('%j is the same three entries', (text) => {
  expect(read(text)).toEqual(['Milk', '2 limes', 'Crème fraîche']);
});

test('a run of groceries from the keyboard’s own mic is split', () => {
  expect(read('milk eggs bread')).toEqual(['Milk', 'Eggs', 'Bread']);
});

test('a pasted line stays whole', () => {
  const lines = [
    'Chicken rice soup',
    '1 onion, finely chopped',
    '1.5 kg flour',
    '1,5 l milk',
    'Salt and pepper',
  ];
  expect(read(lines.join('\n'))).toEqual(lines);
});

test.each([
  ['Mac and cheese', 'grocery'],
  ['No nuts granola', 'grocery'],
  ['🥑', 'grocery'],
  ['Buy milk and eggs', 'errand'],
  ['Pride and Prejudice', 'general'],
  ['Well', 'general'],
  ['iPhone cable', 'general'],
  ['https://example.com/a?b=1', 'general'],
])('%j is kept as typed on a %s list', (text, kind) => {
  expect(read(text, kind)).toEqual([text]);
});

test('what is too long is refused, not cut', () => {
  expect(() => read('x'.repeat(201))).toThrow('at most 200 characters');
  expect(() => read(`milk\n${'x'.repeat(201)}`)).toThrow('Shorten “xxx');
  expect(() => read('milk\n'.repeat(1001))).toThrow('That is 1001 lines');
});
