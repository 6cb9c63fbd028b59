import { useRef, useState } from 'react';

/**
 * Runs `action` at most once at a time and keeps its rejection. A disabled button is not enough:
 * the second tap of a double tap can arrive before the render that disables it.
 */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    await action(...args).catch(setError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { run, isRunning, error };
}
