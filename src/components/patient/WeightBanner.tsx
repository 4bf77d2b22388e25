import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { getPatient } from '@/domain/case-queries';
import { isWeightNeeded } from '@/domain/patient';
import { useOverlays } from '@/hooks/useOverlays';

import { PatientSheet } from './PatientSheet';
import type { PatientSheetProps } from './PatientSheet';

interface WeightBannerProps extends PatientSheetProps {
  style?: StyleProp<ViewStyle>;
}

/** Asks for the weight of a child. Empty once it is known, and for an adult. */
export function WeightBanner({ style, ...sheetProps }: WeightBannerProps): ReactNode {
  const { openSheet } = useOverlays();
  if (!isWeightNeeded(getPatient(sheetProps.arrestCase))) return null;
  return (
    <Banner
      color="warning"
      icon={Weight}
      message="Weight needed for doses"
      actionLabel="Enter weight"
      onPress={() => openSheet(<PatientSheet {...sheetProps} />)}
      style={style}
    />
  );
}
