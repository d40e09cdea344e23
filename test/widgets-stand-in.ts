// Stands in for the native half of expo-widgets, after its Swift and Kotlin sources.
import type { Countdown } from '@/helpers/summary/countdowns';

export const system = {
  /** By widget name: the timeline on iOS, the props on Android. */
  widgets: new Map<string, unknown>(),
  /** What the Lock Screen shows, by handle. */
  shown: new Map<string, Countdown>(),
  starts: 0,
  refuses: false,
};

const show = (id: string, props: Countdown) => {
  if (system.refuses) throw new Error('Switched off');
  if (!system.shown.has(id)) system.starts++;
  system.shown.set(id, props);
  return instance(id);
};

const instance = (id: string) => ({
  getId: () => id,
  update: async (props: string) => void system.shown.set(id, JSON.parse(props)),
  end: async () => void system.shown.delete(id),
  cancel: async () => void system.shown.delete(id),
});

const instances = () => [...system.shown.keys()].map(instance);

export const nativeWidgets = {
  Widget: class {
    constructor(private name: string) {}
    updateTimeline = (entries: unknown) =>
      system.widgets.set(this.name, entries);
    updateSnapshot = this.updateTimeline;
  },
  LiveActivityFactory: class {
    start = (props: string) =>
      show(`activity-${system.starts}`, JSON.parse(props));
    getInstances = instances;
  },
  CustomNotificationFactory: class {
    post = async (id: string, props: Countdown) => show(id, props);
    get = async (id: string) => (system.shown.has(id) ? instance(id) : null);
    getActive = async () => instances();
  },
};
