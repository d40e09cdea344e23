// Every persisted store is listed here, so that all are read before the first screen.
import './transit-search.store';
import './space-weather.store';
import './saved-transits.store';
import './reminders.store';
import './orbit-groups.store';
import './launches.store';
import './globe.store';
import './crew.store';
import './countdowns.store';
import './clouds.store';
import './camera.store';
import './feeds.store';
import './library.store';
import './location.store';
import './settings.store';
import './sources.store';

export { storesRestored } from './persisted';
