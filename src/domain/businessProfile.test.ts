import { businessProfileSchema } from './businessProfile';

const nameSchema = businessProfileSchema.shape.businessName;

describe('business name', () => {
  it('is normalized to one line with composed accents', () => {
    expect(nameSchema.parse('  Cafe\u0301 \n des chats ')).toBe('Café des chats');
  });

  it('counts an emoji as one character', () => {
    expect(nameSchema.safeParse('🐾'.repeat(60)).success).toBe(true);
  });

  it.each([
    ['required', ' \u200B '],
    ['too_long', 'a'.repeat(61)],
  ])('fails with the issue %s', (expectedMessage, name) => {
    expect(nameSchema.safeParse(name).error?.issues).toMatchObject([{ message: expectedMessage }]);
  });
});
