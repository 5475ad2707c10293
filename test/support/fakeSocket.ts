import { EventEmitter } from "node:events";

/** The part of socket.io-client's Socket that the app uses. It emits no event until a test calls emit or receiveEvent. */
export class FakeSocket extends EventEmitter {
  active = true;
  connect = jest.fn();
  disconnect = jest.fn();

  onAny(listener: (eventName: string, data: unknown) => void): void {
    this.on("server event", listener);
  }

  receiveEvent(eventName: string, data: object = { orgId: null, subjectId: null }): void {
    this.emit("server event", eventName, data);
  }
}

export const io = jest.fn((_url: string, _options: object) => new FakeSocket());

/** Returns the socket that the app opened last. */
export function getSocket(): FakeSocket {
  const result = io.mock.results.at(-1);
  if (!result) throw new Error("The app has not opened a socket");
  return result.value;
}
