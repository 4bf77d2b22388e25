import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

test('text that shrinks to fit has no fixed line height', () => {
  render(
    <AppText variant="heading" shrinksToFit>
      Log 1 mg
    </AppText>,
  );

  expect(StyleSheet.flatten(screen.getByText('Log 1 mg').props.style).lineHeight).toBeUndefined();
});
