/** The outcome of an operation on user input. `message` is shown to the user as is. */
export type Result<Value> = { isOk: true; value: Value } | { isOk: false; message: string };

export function createSuccess<Value>(value: Value): Result<Value> {
  return { isOk: true, value };
}

export function createFailure(message: string): Result<never> {
  return { isOk: false, message };
}
