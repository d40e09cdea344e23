import { useState } from 'react';

import { addToCalendar } from '@/actions/calendar';
import type { CalendarEntry } from '@/formats/calendar-entry';

import { Button } from '../Button';

interface CalendarButtonProps {
  entry: CalendarEntry;
  className?: string;
}

/** Busy while it saves, so that a double tap adds one entry. */
export const CalendarButton = ({ entry, className }: CalendarButtonProps) => {
  const [isSaving, setIsSaving] = useState(false);
  const save = async (): Promise<void> => {
    setIsSaving(true);
    await addToCalendar(entry);
    setIsSaving(false);
  };
  return (
    <Button
      label="Add to Calendar"
      icon="calendar-plus"
      busy={isSaving}
      className={className}
      onPress={() => void save()}
    />
  );
};
