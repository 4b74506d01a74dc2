import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { escapeInlineText, escapeParagraphs } from './markdownText';

const markdown = new MarkdownIt({ html: true });

const markupText = fc
  .array(
    fc.constantFrom(
      ...'\\`*_[]()<>&~|#$-+=!.:1a \t\n',
      '    ',
      '```',
      '---',
      '1. ',
      '&amp;',
      '<script>',
      '![a](b)',
      '\r\n'
    ),
    { maxLength: 30 }
  )
  .map(parts => parts.join(''));

function listLines(text: string): string[] {
  return text
    .split(/\r?\n/)
    .map(line => line.trim())
    .filter(Boolean);
}

test('any text renders as plain paragraphs with the same characters', () => {
  fc.assert(
    fc.property(markupText, text => {
      const expected = listLines(text).map(line => `<p>${markdown.utils.escapeHtml(line)}</p>\n`);
      expect(markdown.render(escapeParagraphs(text))).toBe(expected.join(''));
    }),
    { seed: 1, numRuns: 1000 }
  );
});

test('any text stays inside one heading with the same characters', () => {
  fc.assert(
    fc.property(markupText, text => {
      const expected = markdown.utils.escapeHtml(listLines(text).join(' '));
      expect(markdown.render(`# ${escapeInlineText(text)}`)).toBe(`<h1>${expected}</h1>\n`);
    }),
    { seed: 1, numRuns: 1000 }
  );
});

test('ordinary punctuation is left readable', () => {
  const text = 'Well, it’s a 14-day trial (or 30). Why not?';
  expect(escapeParagraphs(text)).toBe(text);
});
