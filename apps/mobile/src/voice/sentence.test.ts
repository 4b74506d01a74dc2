import { isCompleteSentence, removeDonePhrase } from './sentence';

test.each(['The price is too low.', 'What is it for?', 'She said “no.”', '太贵了。'])(
  '"%s" is complete',
  text => {
    expect(isCompleteSentence(text)).toBe(true);
  }
);

test.each(['I would ask for', 'I would ask for.', 'It is cheap, but.', 'First,', 'Maybe...'])(
  '"%s" trails off',
  text => {
    expect(isCompleteSentence(text)).toBe(false);
  }
);

test('"I’m done" as the last clause is removed', () => {
  expect(removeDonePhrase('We sell bikes. I’m done.')).toBe('We sell bikes.');
});

test('"done" inside a sentence ends nothing', () => {
  expect(removeDonePhrase('The prototype is done.')).toBeNull();
});
