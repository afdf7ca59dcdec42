import { useEffect, useState } from 'react';

/** The value once it has stood still for `delayMs`. With no delay, the value itself. */
export function useDebounced<Value>(value: Value, delayMs: number) {
  const [settled, setSettled] = useState(value);
  if (delayMs === 0 && settled !== value) setSettled(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
