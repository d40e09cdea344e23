import type { ReactNode } from 'react';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Source } from '@/actions/source';
import { refreshSource, saveAddress } from '@/actions/source';
import { useSourceStates } from '@/hooks/useFeedStates';
import { showError } from '@/services/toast.service';
import { addressOf, useSourcesStore } from '@/stores/sources.store';

import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../Field';
import { FeedResults } from './FeedResults';

interface SourceCardProps {
  source: Source;
  /** Further settings, below the address. */
  children?: ReactNode;
}

/** One source's address, its Test button and what came back. */
export const SourceCard = ({ source, children }: SourceCardProps) => {
  const address = useSourcesStore((state) => addressOf(source.name, state));
  const states = useSourceStates(source);
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  const test = (): void => {
    const refusal = draft === null ? undefined : saveAddress(source, draft);
    setError(refusal);
    if (refusal) return;
    setDraft(null);
    if (!addressOf(source.name)) setError('Enter an address to test.');
    else if (source.feeds().length === 0) setError('Choose a group to test.');
    else void refreshSource(source, 'user');
  };

  // Not on blur: what a saved address reveals would move the button that is being pressed.
  const saveOnLeaving = useEffectEvent(() => {
    if (draft === null) return;
    const refusal = saveAddress(source, draft);
    if (refusal)
      showError(`${source.title}: the address was not saved. ${refusal}`);
    else if (!source.onDemand) void refreshSource(source);
  });
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <Card
      title={source.title}
      testID={`source-${source.name}`}
      aside={!address && <Badge label="No address" dot="warning" />}
    >
      <Field
        hideLabel
        label={`${source.title} address`}
        hint={source.hint}
        placeholder="https://"
        inputMode="url"
        value={draft ?? address}
        error={error}
        onChangeText={setDraft}
        onSubmitEditing={test}
      />
      {children}
      <Button
        label="Test"
        name={`Test ${source.title}`}
        icon="cloud-download-outline"
        busy={states.some(({ isLoading }) => isLoading)}
        onPress={test}
      />
      {address ? <FeedResults states={states} /> : null}
    </Card>
  );
};
