import {
  parseTypedPhone,
  validateContact,
} from '@features/clients/services/contactInput';

describe('parseTypedPhone', () => {
  it.each([
    ['BR', '(31) 98812-4455', '+5531988124455'],
    ['BR', '031 98812 4455', '+5531988124455'],
    ['BR', '0 21 31 98812-4455', '+5531988124455'],
    ['BR', '\u202A+55 31 98812\u20114455\u202C', '+5531988124455'],
    ['BR', '5531988124455', '+5531988124455'],
    ['BR', '+55 31 8812-4455', '+5531988124455'],
    ['BR', '31 3212-4455', '+553132124455'],
    ['BR', '+351 912 345 678', '+351912345678'],
    ['MX', '55 4123 7788', '+525541237788'],
    ['MX', '+52 1 55 4123 7788', '+525541237788'],
    ['AR', '011 15 4321-5678', '+5491143215678'],
  ])('in %s, parses %j as %s', (country, text, expectedPhone) => {
    expect(parseTypedPhone(text, {country})).toBe(expectedPhone);
  });

  it.each(['', '98812-4455', '31 98812-44556', '31 98812-4455 (mother)', '+'])(
    'rejects %j',
    text => {
      expect(parseTypedPhone(text, {country: 'BR'})).toBeNull();
    },
  );
});

describe('validateContact', () => {
  it.each([
    ['spaces only', '  ', 'nameRequired'],
    ['1 character', ' A ', 'nameLength'],
    ['1 emoji', '🌸', 'nameLength'],
    ['2 characters', 'Jô', undefined],
    ['80 characters', 'a'.repeat(80), undefined],
    ['81 characters', 'a'.repeat(81), 'nameLength'],
  ])('checks a name of %s', (_description, name, expectedError) => {
    expect(validateContact({name, phone: ''}, {country: 'BR'}).name).toBe(
      expectedError,
    );
  });
});
