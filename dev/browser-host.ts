import type { Services } from '@/services/services';

import { createFakeBackButton } from './fakes/fake-back-button';
import type { MenuItems } from './menu-items';

const MENU_KEY = 'F2';

function installMenu(menuItems: MenuItems): void {
  const menu = document.createElement('dialog');
  for (const [label, runAction] of Object.entries(menuItems)) {
    const button = document.createElement('button');
    button.textContent = label;
    button.style.cssText = 'display: block; width: 100%; padding: 12px; margin: 4px 0';
    button.addEventListener('click', () => {
      menu.close();
      runAction();
    });
    menu.append(button);
  }
  menu.addEventListener('close', () => menu.remove());
  window.addEventListener(
    'keydown',
    ({ key }) => {
      if (key === MENU_KEY && !menu.open) document.body.appendChild(menu).showModal();
    },
    { capture: true },
  );
}

/** expo-audio's browser build leaves the promise of `play()` unhandled, and a stop rejects it. */
function ignoreInterruptedPlayback(): void {
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (!(event.reason instanceof DOMException) || !event.reason.message.includes('play()'))
        return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
}

/** Installs the developer menu, and returns stand-ins for what a browser lacks. */
export function setUpBrowserHost(
  menuItems: MenuItems,
): Pick<Services, 'backButton' | 'screenReader'> {
  installMenu(menuItems);
  ignoreInterruptedPlayback();

  const backButton = createFakeBackButton();
  window.addEventListener(
    'keydown',
    ({ key }) => {
      if (key === 'Escape') backButton.emitPress();
    },
    { capture: true },
  );

  return {
    backButton,
    screenReader: {
      announceMessage: (message) => console.debug(`Screen reader announcement: ${message}`),
      // A browser's only focus is the keyboard's, which must stay in an auto-focused field.
      focusElement: () => undefined,
    },
  };
}
