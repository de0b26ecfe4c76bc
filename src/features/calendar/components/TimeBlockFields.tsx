import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Professional} from '@core/api/generatedApi';
import {
  DateField,
  InlineNotice,
  SelectField,
  SwitchRow,
  TextField,
  TimeField,
} from '@shared/components';
import {SPACING_SCALE} from '@shared/constants';
import {useFormatters} from '@shared/hooks';

import {TIME_BLOCK_LIMITS} from '../calendar.config';
import type {useTimeBlockForm} from '../hooks/useTimeBlockForm';
import {
  changeAllDay,
  changeDate,
  changeStartTime,
} from '../services/timeBlockForm';

interface TimeBlockFieldsProps {
  form: ReturnType<typeof useTimeBlockForm>;
  professionals: Professional[];
}

export function TimeBlockFields({form, professionals}: TimeBlockFieldsProps) {
  const {t} = useTranslation('calendar');
  const {formatDate} = useFormatters();
  const {values, errors, noteRef, changeValues} = form;
  return (
    <>
      <SelectField
        label={t('blockTime.professional')}
        options={professionals.map(({id, name}) => ({value: id, label: name}))}
        value={values.professionalId}
        onChange={professionalId =>
          professionalId && changeValues({...values, professionalId})
        }
      />
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('blockTime.allDay')}
          value={values.allDay}
          onValueChange={allDay => changeValues(changeAllDay(values, allDay))}
        />
      </View>
      <View style={styles.row}>
        <DateField
          label={t('blockTime.date')}
          value={values.date}
          style={styles.field}
          onChange={date => changeValues(changeDate(values, date))}
        />
        <DateField
          label={t('blockTime.endDate')}
          value={values.endDate}
          minimumDate={values.date}
          error={
            errors.endDate &&
            t(`blockTime.validation.${errors.endDate}`, {
              dayCount: TIME_BLOCK_LIMITS.dayCount,
            })
          }
          style={styles.field}
          onChange={endDate => changeValues({...values, endDate})}
        />
      </View>
      {!values.allDay && (
        <View style={styles.row}>
          <TimeField
            label={t('blockTime.start')}
            value={values.startTime}
            style={styles.field}
            onChange={startTime =>
              changeValues(changeStartTime(values, startTime))
            }
          />
          <TimeField
            label={t('blockTime.end')}
            value={values.endTime}
            error={
              errors.endTime && t(`blockTime.validation.${errors.endTime}`)
            }
            style={styles.field}
            onChange={endTime => changeValues({...values, endTime})}
          />
        </View>
      )}
      {!values.allDay && values.endDate > values.date && (
        <InlineNotice
          title={t('blockTime.continuous', {
            start: `${formatDate(values.date)}, ${values.startTime}`,
            end: `${formatDate(values.endDate)}, ${values.endTime}`,
          })}
        />
      )}
      <TextField
        label={t('blockTime.note')}
        placeholder={t('blockTime.notePlaceholder')}
        defaultValue={noteRef.current}
        maxLength={TIME_BLOCK_LIMITS.noteLength}
        enterKeyHint="done"
        onChangeText={note => {
          noteRef.current = note;
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    marginHorizontal: -SPACING_SCALE.lg,
    marginVertical: -SPACING_SCALE.sm,
  },
  row: {flexDirection: 'row', gap: SPACING_SCALE.md},
  field: {flex: 1},
});
