import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import type { Lesson, SeriesScope } from '@/domain/lesson/lesson';
import { createLessonSchema, type LessonInput } from '@/domain/lesson/lessonSchema';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { useToast } from '@/ui/feedback/Toast';
import { Card, ListCard } from '@/ui/layout/Card';
import { ConfirmSheet } from '@/ui/sheet/ConfirmSheet';
import { SPACING } from '@/ui/theme/tokens';

import { useServices } from '../common/AppEnvironment';
import { SAVE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { FormDateTimeField } from '../common/forms/FormDateTimeField';
import { FormScreen } from '../common/forms/FormScreen';
import { FormTextField } from '../common/forms/FormTextField';
import { StablePickers } from '../common/pickers/StablePickers';
import { useAction } from '../common/useAction';
import { DeleteLessonButton } from './DeleteLessonButton';
import { PastStartBanner } from './PastStartBanner';
import { ReminderField } from './ReminderField';
import { RepeatFields } from './RepeatFields';
import { SeriesScopeSheet } from './SeriesScopeSheet';

interface LessonFormProps {
  id: string;
  /** `null` for a new lesson. */
  original: Lesson | null;
  initialInput: LessonInput;
  hasFollowingLessons: boolean;
}

export function LessonForm({ id, original, initialInput, hasFollowingLessons }: LessonFormProps): ReactNode {
  const { context, lessons } = useServices();
  const [isDeleted, setIsDeleted] = useState(false);
  const [openSheet, setOpenSheet] = useState<'scope' | 'newRepeat' | null>(null);
  const { control, formState, getValues, handleSubmit, subscribe, trigger } = useForm({
    resolver: zodResolver(createLessonSchema({ clock: context.clock, original })),
    defaultValues: initialInput,
  });
  const showToast = useToast();
  const save = useAction((scope: SeriesScope) => lessons.saveLesson(id, getValues(), scope), {
    onSuccess: (lessonCount) =>
      showToast(lessonCount === 1 ? 'Lesson saved' : `${lessonCount} lessons saved`),
  });

  // Several rules span fields, so after a refused save each change validates the whole form.
  const { isSubmitted } = formState;
  useEffect(() => {
    if (!isSubmitted) return;
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => {
        if (type === 'change') void trigger();
      },
    });
  }, [isSubmitted, subscribe, trigger]);

  const submitForm = handleSubmit(({ repeat }) => {
    if (hasFollowingLessons && formState.isDirty) setOpenSheet(repeat ? 'newRepeat' : 'scope');
    else save.runAction('single');
  });

  function saveInScope(scope: SeriesScope): void {
    setOpenSheet(null);
    save.runAction(scope);
  }

  // Repeated in the pinned banner, since the invalid field can be off the screen.
  const validationMessage = Object.values(formState.errors)[0]?.message;
  return (
    <FormScreen
      title={original ? 'Edit lesson' : 'New lesson'}
      isDirty={formState.isDirty}
      save={save}
      saveError={
        validationMessage ? `Not saved yet. ${validationMessage}` : save.error && SAVE_FAILURE_MESSAGE
      }
      isDeleted={isDeleted}
      onSave={submitForm}
    >
      <Card>
        <FormDateTimeField control={control} name="startTimestampMs" label="Starts" />
        <PastStartBanner control={control} original={original} />
        <FormTextField
          control={control}
          name="durationText"
          label="Length"
          unit="min"
          inputMode="numeric"
          selectTextOnFocus
        />
        <RepeatFields control={control} seriesIntervalWeeks={original?.repeatIntervalWeeks ?? null} />
      </Card>
      <Controller
        control={control}
        name="selection"
        render={({ field }) => <StablePickers selection={field.value} onChange={field.onChange} />}
      />
      <ReminderField control={control} />
      <ListCard style={{ marginTop: SPACING.xs }}>
        <Controller
          control={control}
          name="isCalendarEnabled"
          render={({ field }) => (
            <SwitchRow
              title="Add to calendar"
              subtitle="Follows any changes you make"
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListCard>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Optional"
        multiline
        style={{ marginTop: SPACING.xs }}
      />
      {original && (
        <DeleteLessonButton
          lessonId={id}
          hasFollowingLessons={hasFollowingLessons}
          onDeleted={() => setIsDeleted(true)}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'newRepeat'}
        title="Change the following lessons?"
        message="They’ll follow the new pattern, and any that don’t fit it are deleted. Earlier lessons and those you’ve ridden stay."
        confirmLabel="Save changes"
        onConfirm={() => saveInScope('following')}
        onCancel={() => setOpenSheet(null)}
      />
      {openSheet === 'scope' && (
        <SeriesScopeSheet
          title="Save your changes"
          message="This lesson repeats. Which lessons should change?"
          confirmLabel="Save changes"
          onConfirm={saveInScope}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </FormScreen>
  );
}
