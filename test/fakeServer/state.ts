const stateResets: (() => void)[] = [];

/** Returns a resource's mutable state, which is created again before each test. */
export function defineState<State extends object>(createState: () => State): State {
  const state = createState();
  stateResets.push(() => Object.assign(state, createState()));
  return state;
}

export function resetStates(): void {
  stateResets.forEach((resetState) => resetState());
}
