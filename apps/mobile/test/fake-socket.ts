import { EventEmitter } from 'node:events';

export class FakeSocket extends EventEmitter {
  active = true;

  connect(): void {
    this.active = true;
    this.emit('connect');
  }

  disconnect(): void {
    openSockets.delete(this);
  }
}

export const openSockets = new Set<FakeSocket>();

export function io(): FakeSocket {
  const socket = new FakeSocket();
  openSockets.add(socket);
  return socket;
}
