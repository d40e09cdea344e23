// Every persisted store is listed here, so that all are read before the first screen.
import './feeds.store';
import './library.store';
import './location.store';
import './settings.store';
import './sources.store';

export { storesRestored } from './persisted';
