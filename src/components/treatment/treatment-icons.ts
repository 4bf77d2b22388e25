import type { LucideIcon } from 'lucide-react-native';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Syringe from 'lucide-react-native/icons/syringe';
import Zap from 'lucide-react-native/icons/zap';

import type { Drug } from '@/domain/case-event';
import type { ColorRole } from '@/theme';

export type Treatment = Drug | 'shock';

/** The icon and color that identify a treatment on every screen. */
export const TREATMENT_ICONS: Record<Treatment, { icon: LucideIcon; color: ColorRole }> = {
  epinephrine: { icon: Syringe, color: 'epinephrine' },
  amiodarone: { icon: PillBottle, color: 'pediatric' },
  lidocaine: { icon: PillBottle, color: 'pediatric' },
  shock: { icon: Zap, color: 'accent' },
};
