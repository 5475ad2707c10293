/** Whether the server may differ from its seeded state. A new test process cannot know, so it starts as true. */
export const serverState = { isModified: true };

export function recordRequest(method: string): void {
  if (!["GET", "OPTIONS"].includes(method.toUpperCase())) serverState.isModified = true;
}
