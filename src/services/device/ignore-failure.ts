/** A rejection handler for a device call whose failure has no remedy. */
export function ignoreFailure(): void {}
