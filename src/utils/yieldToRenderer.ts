/** Ends the current task, so that pending renders and touches run before long synchronous work. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
