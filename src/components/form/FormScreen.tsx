import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { useAction } from '@/hooks/useAction';

import { Button } from '../Button';
import { FormLayout } from './FormLayout';
import { useLeaveGuard } from './useLeaveGuard';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  submitVariant?: 'primary' | 'danger';
  isSubmitDisabled?: boolean;
  /** Saves and navigates. If it throws, the form shows the error and keeps its input. */
  onSubmit: (values: Output) => Promise<void>;
  children: ReactNode;
}

/** A one-step form that submits once, and asks before its input is discarded. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { form, submitLabel, submitVariant, isSubmitDisabled, onSubmit, children, ...header } = props;
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const leaveGuard = useLeaveGuard({ isGuarded: isDirty });
  const submission = useAction(() => form.handleSubmit((values) => leaveGuard.runUnguarded(() => onSubmit(values)))());

  return (
    <FormLayout
      {...header}
      onClose={leaveGuard.requestClose}
      error={submission.error}
      actions={
        <Button
          label={submitLabel}
          variant={submitVariant}
          isFlexible
          isDisabled={isSubmitDisabled}
          // The button stays busy while the screen closes, since a local save is faster than a second tap.
          isLoading={submission.isPending || isSubmitSuccessful}
          onPress={submission.run}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {leaveGuard.dialog}
    </FormLayout>
  );
}
