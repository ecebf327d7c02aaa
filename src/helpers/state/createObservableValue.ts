import type { Unsubscribe } from "@/services/types";

export interface ObservableValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  /** Calls `listener` with the current value, and then with each new one. */
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
}

export function createObservableValue<Value>(
  initialValue: Value
): ObservableValue<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(currentValue);
      return () => listeners.delete(listener);
    },
  };
}
