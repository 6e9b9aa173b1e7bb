// Wraps zustand so that a test can discard all in-memory state, as the end of a process does.
const zustand = jest.requireActual('zustand');

const stores = new Set();

export const { createStore, useStore } = zustand;

export function create(createState) {
  const store = zustand.create(createState);
  stores.add(store);
  return store;
}

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
