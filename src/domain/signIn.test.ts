import { extractSignInCode, signInEmailSchema } from './signIn';

describe('signInEmailSchema', () => {
  it.each([' Marie@Example.COM ', '\u200Emarie@example.com\n'])('normalizes %j', (email) => {
    expect(signInEmailSchema.parse({ email })).toEqual({ email: 'marie@example.com' });
  });

  it.each(["o'neil+pets@mail.example.com", 'ana@españa.example'])('accepts %s', (email) => {
    expect(signInEmailSchema.safeParse({ email }).success).toBe(true);
  });

  it.each(['', 'marie', 'marie@example', 'marie@example,com', 'marie roy@example.com'])(
    'rejects %j',
    (email) => {
      expect(signInEmailSchema.safeParse({ email }).success).toBe(false);
    }
  );
});

describe('extractSignInCode', () => {
  it.each([
    '048213',
    '048 213',
    '048-213',
    '０４８２１３',
    '0482139',
    'Valid for 10 minutes: 048213.',
  ])('finds the code in %j', (text) => {
    expect(extractSignInCode(text)).toBe('048213');
  });

  it('keeps the digits of an incomplete code', () => {
    expect(extractSignInCode('04a8')).toBe('048');
  });
});
