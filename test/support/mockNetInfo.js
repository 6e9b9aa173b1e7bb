// The library's own mock never calls a listener.
const listeners = new Set();
let netInfoState = { isConnected: true };

export const configure = jest.fn();

export function addEventListener(listener) {
  listeners.add(listener);
  listener(netInfoState);
}

export function setNetInfoState(nextState) {
  netInfoState = nextState;
  listeners.forEach((listener) => listener(netInfoState));
}

export function resetNetInfo() {
  setNetInfoState({ isConnected: true });
}
