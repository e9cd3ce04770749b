import { useEffect, useRef } from 'react';

interface AbortControls {
  /** Returns the signal of a new run, which `abortRun` and unmounting abort. */
  createSignal: () => AbortSignal;
  abortRun: () => void;
}

export function useAbortController(): AbortControls {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  return {
    createSignal: () => (controller.current = new AbortController()).signal,
    abortRun: () => controller.current?.abort(),
  };
}
