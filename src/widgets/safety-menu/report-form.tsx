import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import {
  REPORT_REASONS,
  reportFormSchema,
  useCreateReport,
  type ReportValues,
} from '@/entities/report';
import { Button } from '@/shared/components/button';
import { InlineAlert } from '@/shared/components/inline-alert';
import { SheetHeading } from '@/shared/components/sheet-heading';
import { TextField } from '@/shared/components/text-field';
import { useIsOnline } from '@/shared/connectivity/use-is-online';
import { useWriteError } from '@/shared/i18n/use-write-error';
import { INPUT_LIMITS } from '@/shared/input-limits';
import { countCodePoints } from '@/shared/lib/text';
import { ReasonPicker } from './reason-picker';
import type { SafetyTarget } from './safety-target';

const EMPTY_VALUES: ReportValues = { reason: null, note: '' };

type ReportFormProps = {
  target: SafetyTarget;
  draft: ReportValues | undefined;
  onDraftChange: (values: ReportValues) => void;
  onSent: () => void;
};

export function ReportForm({ target, draft, onDraftChange, onSent }: ReportFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const createReport = useCreateReport();
  const error = useWriteError(createReport.error);
  const [defaultValues] = useState(draft ?? EMPTY_VALUES);
  const form = useForm({
    defaultValues,
    listeners: { onChange: ({ formApi }) => onDraftChange(formApi.state.values) },
    onSubmit: ({ value }) =>
      createReport.mutate(
        { targetType: target.type, targetId: target.id, ...reportFormSchema.parse(value) },
        { onSuccess: onSent },
      ),
  });
  const values = useStore(form.store, (state) => state.values);
  const isValid = reportFormSchema.safeParse(values).success;
  const hasNote = values.reason === 'other';
  // Without the reasons, the note and the button fit above the keyboard of a small phone.
  const areReasonsHidden = hasNote && isKeyboardVisible;

  return (
    <>
      <SheetHeading
        title={t(`safety.report.title.${target.type}`)}
        body={t('safety.report.body')}
      />
      <form.Field name="reason">
        {({ state, handleChange }) =>
          !areReasonsHidden && (
            <ReasonPicker
              reasons={REPORT_REASONS[target.type]}
              value={state.value}
              onChange={handleChange}
            />
          )
        }
      </form.Field>
      <form.Field name="note">
        {({ state, handleChange }) =>
          hasNote && <NoteField note={state.value} isValid={isValid} onChange={handleChange} />
        }
      </form.Field>
      {!!error && <InlineAlert message={error} />}
      <Button
        label={t('safety.report.send')}
        isLoading={createReport.isPending}
        isDisabled={!isValid || !isOnline}
        onPress={() => void form.handleSubmit()}
      />
    </>
  );
}

type NoteFieldProps = { note: string; isValid: boolean; onChange: (note: string) => void };

function NoteField({ note, isValid, onChange }: NoteFieldProps) {
  const { t } = useTranslation();
  const maxLength = INPUT_LIMITS.reportNoteLength;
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
