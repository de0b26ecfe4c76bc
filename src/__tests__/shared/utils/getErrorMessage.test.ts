import {createI18n} from '@shared/i18n';
import {getErrorMessage} from '@shared/utils/getErrorMessage';

function buildError(status: number, code: string, details = {}) {
  return {status, data: {code, message: 'for programmers', details}};
}

it("translates a code from a feature's namespace", () => {
  const error = buildError(401, 'invalid_credentials');

  expect(getErrorMessage(error, createI18n('pt-BR').t)).toBe(
    'E-mail ou senha incorretos.',
  );
});

it('interpolates the details', () => {
  const i18n = createI18n('en');
  i18n.addResource('en', 'today', 'errors.locked', 'Locked by {{name}}');

  const error = buildError(409, 'locked', {name: 'Bruna'});

  expect(getErrorMessage(error, i18n.t)).toBe('Locked by Bruna');
});

it.each([buildError(409, 'new_code'), new Error('raw text'), undefined])(
  'hides the text of the unknown error %p',
  error => {
    expect(getErrorMessage(error, createI18n('en').t)).toBe(
      'Something went wrong. Try again.',
    );
  },
);

it.each([{status: 'TIMEOUT_ERROR'}, buildError(500, 'internal_error')])(
  'names the connection for %p',
  error => {
    expect(getErrorMessage(error, createI18n('en').t)).toMatch(/connection/);
  },
);
