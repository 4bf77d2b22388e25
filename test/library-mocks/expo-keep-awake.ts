/** Follows ExpoKeepAwakeManager.kt: the window flag changes only for the first and the last tag. */
export const keepAwakeState = { tags: new Set(), isScreenKeptOn: false, hasActivity: true };

function assertActivityExists() {
  if (!keepAwakeState.hasActivity) throw new Error('The current activity is no longer available');
}

export async function activateKeepAwakeAsync(tag) {
  assertActivityExists();
  if (keepAwakeState.tags.size === 0) keepAwakeState.isScreenKeptOn = true;
  keepAwakeState.tags.add(tag);
}

export const deactivateKeepAwake = jest.fn(async (tag) => {
  assertActivityExists();
  keepAwakeState.tags.delete(tag);
  if (keepAwakeState.tags.size === 0) keepAwakeState.isScreenKeptOn = false;
});

export function resetKeepAwakeMock() {
  Object.assign(keepAwakeState, { tags: new Set(), isScreenKeptOn: false, hasActivity: true });
}
