import {fillFirstName} from '@features/savedReplies/services/firstName';
import {searchSavedReplies} from '@features/savedReplies/services/searchSavedReplies';

describe('fillFirstName', () => {
  it.each([
    ['Marina Costa', 'Hi, Marina! Welcome.'],
    ['🌸Júlia🌸 Alves', 'Hi, Júlia! Welcome.'],
    ['Ana-Clara D’Ávila', 'Hi, Ana-Clara! Welcome.'],
    ['Dra. Paula Reis', 'Hi, Paula! Welcome.'],
    ['+55 11 95550-0101', 'Hi! Welcome.'],
    ['Instagram user 4821', 'Hi! Welcome.'],
    ['@mari.c92', 'Hi! Welcome.'],
  ])('addresses "%s" as "%s"', (clientName, expectedText) => {
    expect(fillFirstName('Hi, {firstName}! Welcome.', clientName)).toBe(
      expectedText,
    );
  });

  it('fills every occurrence', () => {
    expect(fillFirstName('{firstName}, bye {firstName}', 'Tom')).toBe(
      'Tom, bye Tom',
    );
  });
});

describe('searchSavedReplies', () => {
  const savedReplies = [
    {id: 'address', title: 'Endereço', text: 'Rua das Flores, 12'},
    {id: 'hours', title: 'Horário', text: 'Das 8h às 18h'},
  ];

  it.each([
    ['ENDERECO', ['address']],
    [' 18h  horário ', ['hours']],
    ['', ['address', 'hours']],
    ['.*', []],
  ])('finds "%s" in %j', (search, expectedIds) => {
    expect(searchSavedReplies(savedReplies, search).map(({id}) => id)).toEqual(
      expectedIds,
    );
  });
});
