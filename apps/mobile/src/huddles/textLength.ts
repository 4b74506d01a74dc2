export interface LengthLimits {
  minLength: number;
  maxLength: number;
}

export type LengthError = 'tooShort' | 'tooLong';

/** Counts code points without surrounding whitespace, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function validateLength(text: string, limits: LengthLimits): LengthError | null {
  const characterCount = countCharacters(text);
  if (characterCount < limits.minLength) return 'tooShort';
  return characterCount > limits.maxLength ? 'tooLong' : null;
}
