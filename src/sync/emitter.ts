import type { Observable, Unsubscribe } from './types';

export type Emitter<Parameters extends unknown[] = []> = {
  subscribe(listener: (...parameters: Parameters) => void): Unsubscribe;
  emit(...parameters: Parameters): void;
};

export function createEmitter<Parameters extends unknown[] = []>(): Emitter<Parameters> {
  const listeners = new Set<(...parameters: Parameters) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...parameters) {
      for (const listener of [...listeners]) listener(...parameters);
    },
  };
}

export type DerivedState<State> = Observable<State> & { invalidate(): void };

/** State that is computed when it is first read after `invalidate`. */
export function createDerivedState<State>(computeState: () => State): DerivedState<State> {
  const emitter = createEmitter();
  let state: State | undefined;
  return {
    getState: () => (state ??= computeState()),
    subscribe: emitter.subscribe,
    invalidate() {
      state = undefined;
      emitter.emit();
    },
  };
}
