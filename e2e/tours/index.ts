import { LIVE_TOURS } from './live-tours';
import { START_TOURS } from './start-tours';

export const TOURS = { ...START_TOURS, ...LIVE_TOURS };
