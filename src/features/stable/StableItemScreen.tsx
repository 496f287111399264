import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DuplicateNameError } from '@/domain/errors';
import { getStableItems, type Horse, type StableItem, type StableItemKind } from '@/domain/stable/stable';
import { createStableItemSchema, type StableItemInput } from '@/domain/stable/stableItemSchema';
import { Card } from '@/ui/layout/Card';

import { useServices } from '../common/AppEnvironment';
import { useStable } from '../common/baseQueries';
import { SAVE_FAILURE_MESSAGE } from '../common/feedback/failureMessages';
import { NotFoundScreen } from '../common/feedback/NotFoundScreen';
import { FormScreen } from '../common/forms/FormScreen';
import { FormTextField } from '../common/forms/FormTextField';
import { useAction } from '../common/useAction';
import { DeleteStableItemButton } from './DeleteStableItemButton';
import { DisciplineSuggestions } from './DisciplineSuggestions';
import { HorseFields } from './HorseFields';
import { useKindParameter } from './useKindParameter';

/** Edits the item with the route's `id`, or creates it when the list has no such item. */
export function StableItemScreen(): ReactNode {
  const kind = useKindParameter();
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!kind || !z.uuid().safeParse(id).success) return <NotFoundScreen />;
  return <StableItemForm key={id} kind={kind} id={id} />;
}

function createFormInput(item: (StableItem & Partial<Horse>) | undefined): StableItemInput {
  return {
    name: item?.name ?? '',
    breed: item?.breed ?? '',
    coatColor: item?.coatColor ?? '',
    notes: item?.notes ?? '',
  };
}

function StableItemForm({ kind, id }: { kind: StableItemKind; id: string }): ReactNode {
  const services = useServices();
  const items = getStableItems(useStable(), kind);
  // Read once, so that the title does not change while the screen closes after a save or a delete.
  const [initialItem] = useState(() => items.find((item) => item.id === id));
  const [isDeleted, setIsDeleted] = useState(false);
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(createStableItemSchema(kind)),
    defaultValues: createFormInput(initialItem),
  });

  const save = useAction(() => services.stable.saveItem(kind, id, getValues()), {
    onError: (error) => {
      if (error instanceof DuplicateNameError) {
        setError('name', { message: `Another ${kind} already has that name.` }, { shouldFocus: true });
      }
    },
  });
  const submitForm = handleSubmit(() => save.runAction());

  function saveSuggestion(name: string): void {
    setValue('name', name, { shouldDirty: true });
    void submitForm();
  }

  return (
    <FormScreen
      title={`${initialItem ? 'Edit' : 'New'} ${kind}`}
      isDirty={formState.isDirty}
      save={save}
      saveError={save.error instanceof DuplicateNameError ? null : save.error && SAVE_FAILURE_MESSAGE}
      isDeleted={isDeleted}
      onSave={submitForm}
    >
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus={!initialItem}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {kind === 'horse' && <HorseFields control={control} />}
        {kind !== 'discipline' && (
          <FormTextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
        )}
      </Card>
      {kind === 'discipline' && !initialItem && <DisciplineSuggestions onSelect={saveSuggestion} />}
      {initialItem && (
        <DeleteStableItemButton kind={kind} item={initialItem} onDeleted={() => setIsDeleted(true)} />
      )}
    </FormScreen>
  );
}
