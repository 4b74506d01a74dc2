import { splitTextBlocks } from './textBlocks';

test('an empty page keeps the later page numbers right', () => {
  expect(splitTextBlocks('One\f\fThree', 3)).toEqual([
    { text: 'One', pageNumber: 1 },
    { text: 'Three', pageNumber: 3 },
  ]);
});

test('text after the last page has no number', () => {
  expect(splitTextBlocks('One\fA footnote', 1)[1]).toEqual({ text: 'A footnote' });
});

test('a long page is cut between lines', () => {
  const line = 'word '.repeat(300);

  expect(splitTextBlocks(`${line}\n${line}`)).toEqual([{ text: line }, { text: line }]);
});

test('a long line is never cut inside an emoji', () => {
  const blocks = splitTextBlocks(`a${'🚀'.repeat(1500)}`);

  expect(blocks.map(({ text }) => text.slice(-2))).toEqual(['🚀', '🚀']);
});
