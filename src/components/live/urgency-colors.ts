import type { Urgency } from '@/domain/timers';
import type { ForegroundColor } from '@/theme';

/** Returns amber or red for a due or overdue timer, and `normalColor` otherwise. */
export function getUrgencyColor<Color extends ForegroundColor>(
  urgency: Urgency | undefined,
  normalColor: Color,
): Color | 'warning' | 'critical' {
  return urgency === 'warning' || urgency === 'critical' ? urgency : normalColor;
}
