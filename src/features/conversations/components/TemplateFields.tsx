import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MessageTemplate} from '@core/api/generatedApi';
import {FieldFrame, TextField, ThemedText} from '@shared/components';
import {RADII, SPACING_SCALE} from '@shared/constants';
import {createStylesHook} from '@shared/theme';
import {BUBBLE_COLORS} from '../conversations.config';
import {
  getVariableLabel,
  renderTemplate,
  type TemplateValues,
} from '../services/templates';
import {BubbleFrame} from './BubbleFrame';

interface TemplateFieldsProps {
  template: MessageTemplate;
  values: TemplateValues;
  invalidNames: string[];
  onChangeValue: (variableName: string, value: string) => void;
}

export function TemplateFields({
  template,
  values,
  invalidNames,
  onChangeValue,
}: TemplateFieldsProps) {
  const styles = useStyles();
  const {t} = useTranslation('conversations');

  return (
    <>
      {template.variables.map(({name}) => (
        <TextField
          key={name}
          label={getVariableLabel(name, t)}
          error={
            invalidNames.includes(name) ? t('templates.required') : undefined
          }
          autoCapitalize="none"
          enterKeyHint="done"
          value={values[name]}
          onChangeText={value => onChangeValue(name, value)}
        />
      ))}
      <FieldFrame label={t('templates.preview')}>
        <View style={styles.preview}>
          <BubbleFrame sender="staff">
            <ThemedText color={BUBBLE_COLORS.staff.text}>
              {renderTemplate(template, values, t)}
            </ThemedText>
          </BubbleFrame>
        </View>
      </FieldFrame>
    </>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  preview: {
    paddingVertical: SPACING_SCALE.md,
    borderRadius: RADII.input,
    backgroundColor: colors.page,
  },
}));
