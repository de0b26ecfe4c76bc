import {getInitials, getShortName} from '@shared/utils/personNames';

it.each([
  ['Marina de Souza Costa', 'MC'],
  ['Bia', 'B'],
  ['Dra. Paula Reis', 'PR'],
  ['  érica   ávila ', 'ÉÁ'],
  ['🌸 Júlia 🌸', 'J'],
  ['+55 11 95550-0142', ''],
])('getInitials("%s") is "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it.each([
  ['Rita Souza', 'Rita'],
  ['Dr. Paula Reis', 'Dr. Paula'],
  ['🌸 Júlia Alves', 'Júlia'],
  ['+55 11 95550-0142', '+55 11 95550-0142'],
])('getShortName("%s") is "%s"', (name, expectedName) => {
  expect(getShortName(name)).toBe(expectedName);
});
