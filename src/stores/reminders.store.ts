import { z } from 'zod';
import { create } from 'zustand';

import type { NotificationPermission } from '@/services/notification-scheduler';

import { createPersistedStore } from './persisted';

export const REMINDER_STAGES = ['headsUp', 'goOutside'] as const;

export type ReminderStage = (typeof REMINDER_STAGES)[number];

const subjectSchema = z.object({
  kind: z.enum(['pass', 'transit', 'launch', 'aurora']),
  /** Stays the same when the event moves. */
  refId: z.string(),
  eventAtMs: z.number(),
  /** Followed by "in 30 min" in the notification. */
  title: z.string(),
  body: z.string(),
  /** What a tap opens. */
  route: z.string(),
  /** How to find a pass again, and the limits within which it was visible, if it was. */
  pass: z
    .object({
      noradId: z.int(),
      peakMs: z.number(),
      limits: z
        .object({ minElevationDeg: z.number(), maxMagnitude: z.number() })
        .nullable(),
    })
    .optional(),
});

/** The event that a reminder is for. Its text and route hold no coordinates. */
export type ReminderSubject = z.infer<typeof subjectSchema>;

const reminderSchema = subjectSchema.extend({
  id: z.string(),
  stage: z.enum(REMINDER_STAGES),
  fireAt: z.iso.datetime(),
  /** A skipped stage is wanted, but its time had passed. A cancelled reminder is removed. */
  state: z.enum(['scheduled', 'fired', 'skipped']),
});

export type Reminder = z.infer<typeof reminderSchema>;

export const useRemindersStore = createPersistedStore({
  name: 'reminders',
  title: 'Your reminders',
  version: 1,
  schema: z.object({ reminders: z.array(reminderSchema).default([]) }),
});

export const useNotificationPermissionStore = create<{
  permission: NotificationPermission;
}>(() => ({ permission: 'undetermined' }));
