import type {TFunction} from 'i18next';
import type {MessageTemplate} from '@core/api/generatedApi';

/** By variable name. */
export type TemplateValues = Record<string, string>;

/** "follow_up" gives "Follow up". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getVariableLabel(
  name: string,
  t: TFunction<'conversations'>,
): string {
  return /^\d+$/.test(name)
    ? t('templates.numberedVariable', {name})
    : t(`templates.variables.${name}`, {defaultValue: formatIdentifier(name)});
}

export function getSuggestedValues({
  variables,
}: MessageTemplate): TemplateValues {
  return Object.fromEntries(
    variables.map(({name, suggestedValue}) => [name, suggestedValue ?? '']),
  );
}

/** Collapses whitespace in `values`, as the server does. A blank value shows its label in brackets. */
export function renderTemplate(
  template: MessageTemplate,
  values: TemplateValues,
  t: TFunction<'conversations'>,
): string {
  return template.text.replace(
    /\{\{([^{}]+)\}\}/g,
    (_placeholder, name: string) =>
      values[name]?.trim().replace(/\s+/g, ' ') ||
      `[${getVariableLabel(name, t)}]`,
  );
}
