import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import UserRound from 'lucide-react-native/icons/user-round';

import type { PatientType } from '@/domain/patient';

export const PATIENT_ICONS: Record<PatientType, LucideIcon> = { adult: UserRound, pediatric: Baby };
