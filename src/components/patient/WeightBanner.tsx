import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { ArrestCase } from '@/domain/arrest-case';
import { getPatient } from '@/domain/case-queries';
import { isWeightNeeded } from '@/domain/patient';
import { useOverlays } from '@/hooks/useOverlays';

import { PatientSheet } from './PatientSheet';

interface WeightBannerProps {
  arrestCase: ArrestCase;
  /** By default a press opens the patient sheet. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Asks for the weight of a child. Empty once it is known, and for an adult. */
export function WeightBanner({ arrestCase, onPress, style }: WeightBannerProps): ReactNode {
  const { openSheet } = useOverlays();
  if (!isWeightNeeded(getPatient(arrestCase))) return null;
  return (
    <Banner
      color="warning"
      icon={Weight}
      message="Weight needed for doses"
      actionLabel="Enter weight"
      onPress={onPress ?? (() => openSheet(<PatientSheet arrestCase={arrestCase} />))}
      style={style}
    />
  );
}
