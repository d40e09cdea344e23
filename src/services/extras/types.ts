import type { Countdown } from '@/helpers/summary/countdowns';
import type { Timeline } from '@/helpers/summary/timeline';
import type { WatchScreen } from '@/helpers/summary/watch-screen';
import type { WidgetCard } from '@/helpers/summary/widget-cards';

/** As in app.json. */
export type WidgetName = 'NextPass' | 'SpaceWeather';

/** As in app-intents/Answers.swift. */
export type Question = 'nextPass' | 'tonight';

export interface LockScreen {
  /** Whether countdowns are notifications, and so need that permission. */
  needsNotifications: boolean;
  handles(): Promise<string[]>;
  /** Returns the new countdown's handle. */
  start(countdown: Countdown): Promise<string>;
  update(handle: string, countdown: Countdown): Promise<void>;
  end(handle: string): Promise<void>;
}

/** The places outside the app's window. One that this build lacks is absent. */
export interface Outlets {
  showWidget?(name: WidgetName, timeline: Timeline<WidgetCard>): void;
  lockScreen?: LockScreen;
  showOnWatch?(version: number, timeline: Timeline<WatchScreen>): void;
  setAnswers?(question: Question, timeline: Timeline<string>): Promise<void>;
}
