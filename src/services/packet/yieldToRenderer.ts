/** Lets a progress indicator mount before synchronous work blocks the JavaScript thread. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
