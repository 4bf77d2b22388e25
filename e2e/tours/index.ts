import { HISTORY_TOURS } from './history-tours';
import { LIVE_TOURS } from './live-tours';
import { SETTINGS_TOURS } from './settings-tours';
import { START_TOURS } from './start-tours';
import { STATISTICS_TOURS } from './statistics-tours';

export const TOURS = {
  ...START_TOURS,
  ...LIVE_TOURS,
  ...HISTORY_TOURS,
  ...STATISTICS_TOURS,
  ...SETTINGS_TOURS,
};
