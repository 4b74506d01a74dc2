import { limits } from '@quintet/contracts';
import { validateLength } from './textLength';

test('surrounding whitespace does not count towards the minimum', () => {
  expect(validateLength('  ab \n', limits.Topic)).toBe('tooShort');
});

test('two emoji are too short, although they are four UTF-16 units', () => {
  expect(validateLength('🙂🙂', limits.Topic)).toBe('tooShort');
});

test('500 emoji are a valid topic', () => {
  expect(validateLength('🙂'.repeat(500), limits.Topic)).toBeNull();
});

test('501 characters are too long', () => {
  expect(validateLength('a'.repeat(501), limits.Topic)).toBe('tooLong');
});
