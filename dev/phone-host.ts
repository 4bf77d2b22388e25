import { DevSettings } from 'react-native';

import { createBackButton } from '@/services/device/back-button';
import { createScreenReader } from '@/services/device/screen-reader';
import type { Services } from '@/services/services';

import type { MenuItems } from './menu-items';

/** Adds the items to React Native's developer menu, and returns the phone's own adapters. */
export function setUpPhoneHost(
  menuItems: MenuItems,
): Pick<Services, 'backButton' | 'screenReader'> {
  for (const [label, runAction] of Object.entries(menuItems))
    DevSettings.addMenuItem(label, runAction);
  return { backButton: createBackButton(), screenReader: createScreenReader() };
}
