import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { collectionNameSchema } from '@/actions/library';
import type { Collection } from '@/stores/library.store';

import { Button } from '../Button';
import { Field } from '../Field';

interface CollectionNameFormProps {
  /** The one being renamed; none for a new collection. */
  collection?: Collection;
  autoFocus?: boolean;
  onSubmit(name: string): void;
}

export const CollectionNameForm = ({
  collection,
  autoFocus,
  onSubmit,
}: CollectionNameFormProps) => {
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { name: collection?.name ?? '' },
    resolver: zodResolver(
      z.object({ name: collectionNameSchema(collection?.id) }),
    ),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submit = handleSubmit(({ name }) => {
    onSubmit(name);
    reset({ name: collection ? name : '' });
  });

  return (
    <>
      <Field
        label="Collection name"
        autoCapitalize="sentences"
        autoFocus={autoFocus}
        returnKeyType="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
      />
      <Button
        kind="primary"
        label={collection ? 'Rename' : 'Create'}
        onPress={submit}
      />
    </>
  );
};
