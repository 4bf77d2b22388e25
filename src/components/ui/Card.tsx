import { Children } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { createStyleHook } from '@/providers/ThemeProvider';
import { RADIUS } from '@/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between each pair of children. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: colors.cardShadow,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
