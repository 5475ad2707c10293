import type * as Zustand from "zustand";

const zustand = jest.requireActual<typeof Zustand>("zustand");
const storeResets: (() => void)[] = [];

function createResettableStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  storeResets.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const zustandMock = {
  ...zustand,
  create: <State>(initializer?: Zustand.StateCreator<State>) =>
    initializer ? createResettableStore(initializer) : createResettableStore,
};

export function resetStores(): void {
  storeResets.forEach((resetStore) => resetStore());
}
