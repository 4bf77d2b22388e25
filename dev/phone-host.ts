import { registerDevMenuItems } from 'expo-dev-client';

import { createBackButton } from '@/services/device/back-button';
import { createScreenReader } from '@/services/device/screen-reader';
import type { Services } from '@/services/services';

import type { MenuItems } from './menu-items';

/** Adds the items to the development build's menu, and returns the phone's own adapters. */
export function setUpPhoneHost(
  menuItems: MenuItems,
): Pick<Services, 'backButton' | 'screenReader'> {
  void registerDevMenuItems(
    Object.entries(menuItems).map(([name, callback]) => ({ name, callback })),
  );
  return { backButton: createBackButton(), screenReader: createScreenReader() };
}
