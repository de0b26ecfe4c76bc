import {RESOURCES} from '@shared/i18n/resources';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getKeys(messages: object) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

/** Omits `count`, which a singular form may spell out. */
function getPlaceholders(messages: object) {
  return new Set(
    flattenMessages(messages).flatMap(([key, message]) =>
      [...message.matchAll(/{{(?!count\b)(\w+)/g)].map(
        ([, name]) => `${key}: ${name}`,
      ),
    ),
  );
}

describe.each(['pt-BR', 'es'] as const)('%s', language => {
  it('has the same keys as English', () => {
    expect(getKeys(RESOURCES[language])).toEqual(getKeys(RESOURCES.en));
  });

  it('has the same placeholders as English', () => {
    expect(getPlaceholders(RESOURCES[language])).toEqual(
      getPlaceholders(RESOURCES.en),
    );
  });
});
