export interface Emitter<Arguments extends unknown[]> {
  /** Returns the unsubscriber. */
  subscribe: (listener: (...eventArguments: Arguments) => void) => () => void;
  emit: (...eventArguments: Arguments) => void;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...eventArguments: Arguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(...eventArguments) {
      for (const listener of [...listeners]) listener(...eventArguments);
    },
  };
}
