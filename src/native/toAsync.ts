/** Wraps a synchronous library call for an asynchronous interface, so that an exception becomes a rejection. */
export function toAsync<Parameters extends unknown[], Result>(
  operation: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => new Promise((resolve) => resolve(operation(...parameters)));
}
