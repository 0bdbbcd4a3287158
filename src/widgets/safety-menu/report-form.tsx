import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REPORT_REASONS, reportFormSchema, type ReportValues } from '@/entities/report';
import type { Schemas } from '@/shared/api/schemas';
import { Button } from '@/shared/components/button';
import { InlineAlert } from '@/shared/components/inline-alert';
import { TextField } from '@/shared/components/text-field';
import { useAnnouncement } from '@/shared/components/use-announcement';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { spacing } from '@/shared/design/tokens';
import { useWriteError } from '@/shared/i18n/use-write-error';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints } from '@/shared/lib/text';
import { ReasonPicker } from './reason-picker';

type ReportFormProps = {
  targetType: Schemas['ReportTargetType'];
  initialValues: ReportValues | undefined;
  isPending: boolean;
  error: Error | null;
  onChange: (values: ReportValues) => void;
  onSubmit: (values: ReportValues) => void;
};

/** Holds its own values: a sheet receives props one render late, which would move the cursor. */
export function ReportForm(props: ReportFormProps) {
  const { targetType, initialValues, isPending, error, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useWriteError(error);
  const [values, setValues] = useState<ReportValues>(initialValues ?? { reason: null, note: '' });
  const isValid = reportFormSchema.safeParse(values).success;
  const hasNote = values.reason === 'other';

  function changeValues(changes: Partial<ReportValues>) {
    const nextValues = { ...values, ...changes };
    setValues(nextValues);
    onChange(nextValues);
  }

  return (
    <>
      {/* Together they would push the button off a small screen. */}
      {hasNote ? (
        <NoteField
          note={values.note}
          isValid={isValid}
          onChange={(note) => changeValues({ note })}
        />
      ) : (
        <ReasonPicker
          reasons={REPORT_REASONS[targetType]}
          value={values.reason}
          onChange={(reason) => changeValues({ reason })}
        />
      )}
      {!!errorMessage && <InlineAlert message={errorMessage} />}
      <View style={styles.actions}>
        <Button
          label={t('safety.report.send')}
          isLoading={isPending}
          isDisabled={!isValid || !isOnline}
          onPress={() => onSubmit(values)}
        />
        {hasNote && (
          <Button
            variant="plain"
            label={t('safety.report.changeReason')}
            isDisabled={isPending}
            onPress={() => changeValues({ reason: null })}
          />
        )}
      </View>
    </>
  );
}

type NoteFieldProps = { note: string; isValid: boolean; onChange: (note: string) => void };

function NoteField({ note, isValid, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const maxLength = INPUT_LIMITS.reportNoteLength;
  useAnnouncement(t('safety.report.noteLabel'));
  return (
    <TextField
      label={t('safety.report.noteLabel')}
      placeholder={t('safety.report.notePlaceholder')}
      isOptional
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      counter={{ length: countCodePoints(note), maxLength }}
      error={isValid ? undefined : t('safety.report.noteTooLong', { maxLength })}
      value={note}
      onChangeText={onChange}
    />
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
