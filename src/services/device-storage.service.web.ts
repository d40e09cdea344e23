// A browser's storage is in no backup.
export { backedUpStorage as deviceStorage } from './storage.service';
