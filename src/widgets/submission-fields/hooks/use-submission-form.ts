import { revalidateLogic, useForm } from '@tanstack/react-form';
import {
  submissionTextSchema,
  type SubmissionText,
  type SubmissionTextInput,
} from '../model/submission-text';

type SubmissionFormOptions = {
  defaultValues: SubmissionTextInput;
  onChange?: (values: SubmissionTextInput) => void;
  onSubmit: (text: SubmissionText) => void;
};

export type SubmissionForm = ReturnType<typeof useSubmissionForm>;

/** Validates on the first submit, and on every change after it. */
export function useSubmissionForm({ defaultValues, onChange, onSubmit }: SubmissionFormOptions) {
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: submissionTextSchema },
    listeners: { onChange: ({ formApi }) => onChange?.(formApi.state.values) },
    onSubmit: ({ value }) => onSubmit(submissionTextSchema.parse(value)),
  });
}
