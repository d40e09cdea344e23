import { Platform, View } from 'react-native';

import { isFor, leadMs } from '@/actions/reminder-rules';
import { cancelReminders, turnOnReminders } from '@/actions/reminder-schedule';
import { SECOND_MS } from '@/astro/constants';
import { formatDuration } from '@/helpers/times';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import type { ReminderStage, ReminderSubject } from '@/stores/reminders.store';
import {
  REMINDER_STAGES,
  useNotificationPermissionStore,
  useRemindersStore,
} from '@/stores/reminders.store';
import { useSettingsStore } from '@/stores/settings.store';

import { Toggle } from '../Toggle';
import { Txt } from '../Txt';
import { NotificationAccess } from './NotificationAccess';

interface ReminderTogglesProps {
  subject: ReminderSubject;
}

interface StageToggleProps extends ReminderTogglesProps {
  stage: ReminderStage;
  nowMs: number;
  disabled: boolean;
}

const StageToggle = ({ subject, stage, nowMs, disabled }: StageToggleProps) => {
  const format = useFormat();
  const aheadMs = useSettingsStore((settings) => leadMs(stage, settings));
  const reminder = useRemindersStore(({ reminders }) =>
    reminders.find((each) => isFor(each, subject) && each.stage === stage),
  );
  const fireAtMs = (reminder ?? subject).eventAtMs - aheadMs;
  const isPast = fireAtMs <= nowMs || reminder?.state === 'fired';
  const lead = aheadMs ? `${formatDuration(aheadMs)} before` : 'At the start';
  const finalCall = subject.kind === 'launch' ? 'Last call' : 'Go outside';
  return (
    <Toggle
      label={stage === 'headsUp' ? 'Heads-up' : finalCall}
      hint={`${lead} · ${isPast ? 'already past' : format.time(fireAtMs)}`}
      value={Boolean(reminder) && !isPast}
      disabled={disabled || isPast}
      onChange={(on) =>
        void (on
          ? turnOnReminders(subject, [stage])
          : cancelReminders(subject, stage))
      }
    />
  );
};

/** One switch for both stages of an event's reminders, and one for each. Goes inside a Card. */
export const ReminderToggles = ({ subject }: ReminderTogglesProps) => {
  const nowMs = useNow(5 * SECOND_MS);
  const isDenied = useNotificationPermissionStore(
    ({ permission }) => permission === 'denied',
  );
  const isOn = useRemindersStore(({ reminders }) =>
    reminders.some((each) => isFor(each, subject) && each.state !== 'skipped'),
  );
  const isTooLate = useSettingsStore((settings) =>
    REMINDER_STAGES.every(
      (stage) => subject.eventAtMs - leadMs(stage, settings) <= nowMs,
    ),
  );
  return (
    <View className="gap-2">
      <Toggle
        label="Reminders"
        value={isOn}
        disabled={isDenied || isTooLate}
        onChange={(on) =>
          void (on
            ? turnOnReminders(subject, REMINDER_STAGES)
            : cancelReminders(subject))
        }
      />
      <View className="gap-2 border-l border-line pl-3">
        {REMINDER_STAGES.map((stage) => (
          <StageToggle
            key={stage}
            subject={subject}
            stage={stage}
            nowMs={nowMs}
            disabled={isDenied}
          />
        ))}
      </View>
      <NotificationAccess />
      {Platform.OS === 'web' && isOn && (
        <Txt variant="caption">
          In a browser, reminders come only while this page is open.
        </Txt>
      )}
    </View>
  );
};
