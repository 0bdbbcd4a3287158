import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OVEN_TYPES } from '@/entities/submission';
import { Chip, ChipGroup } from '@/shared/components/chip';
import { FieldLabel } from '@/shared/components/field-label';
import { FieldMessage } from '@/shared/components/field-message';
import { TextField, type TextFieldProps } from '@/shared/components/text-field';
import { spacing } from '@/shared/design/tokens';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints } from '@/shared/lib/text';
import type { SubmissionForm } from '../hooks/use-submission-form';

type SubmissionFieldsProps = { form: SubmissionForm; isDisabled: boolean };

export function SubmissionFields({ form, isDisabled }: SubmissionFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <form.Field name="ingredients">
        {({ state, handleChange }) => (
          <CountedTextField
            label={t('submission.details.ingredients')}
            placeholder={t('submit.fields.ingredientsPlaceholder')}
            style={styles.ingredients}
            value={state.value}
            maxCodePoints={INPUT_LIMITS.ingredientsLength}
            error={state.meta.isValid ? undefined : t('submit.fields.ingredientsRequired')}
            editable={!isDisabled}
            onChangeText={handleChange}
          />
        )}
      </form.Field>
      <form.Field name="ovenType">
        {({ state, handleChange }) => (
          <View style={styles.field}>
            <FieldLabel label={t('submission.details.oven')} />
            <ChipGroup label={t('submission.details.oven')}>
              {OVEN_TYPES.map((ovenType) => (
                <Chip
                  key={ovenType}
                  label={t(`submission.ovenTypes.${ovenType}`)}
                  isSelected={ovenType === state.value}
                  isDisabled={isDisabled}
                  onPress={() => handleChange(ovenType)}
                />
              ))}
            </ChipGroup>
            {!state.meta.isValid && <FieldMessage error={t('submit.fields.ovenRequired')} />}
          </View>
        )}
      </form.Field>
      <form.Field name="description">
        {({ state, handleChange }) => (
          <CountedTextField
            label={t('submission.details.description')}
            isOptional
            placeholder={t('submit.fields.descriptionPlaceholder')}
            value={state.value}
            maxCodePoints={INPUT_LIMITS.descriptionLength}
            editable={!isDisabled}
            onChangeText={handleChange}
          />
        )}
      </form.Field>
    </>
  );
}

type CountedTextFieldProps = TextFieldProps & { value: string; maxCodePoints: number };

/** Reports an overlong text while it is typed, and never cuts it. */
function CountedTextField({ maxCodePoints, error, ...fieldProps }: CountedTextFieldProps) {
  const { t } = useTranslation();
  const length = countCodePoints(fieldProps.value);
  const excessCount = length - maxCodePoints;

  return (
    <TextField
      multiline
      counter={{ length, maxLength: maxCodePoints }}
      error={excessCount > 0 ? t('submit.fields.tooLong', { count: excessCount }) : error}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm }, ingredients: { minHeight: 72 } });
