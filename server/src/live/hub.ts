import { REFUSED_CLOSE_BASE, type LiveFrame } from '@gut-diary/core/groups/live';
import { Refusal } from '@gut-diary/core/groups/refusal';
import type { WebSocket } from 'ws';
import type { Listener } from '../db/store';
import type { GroupEvent } from './events';

export const CONNECT_AGAIN = 1012;

/** A reader this far behind is dropped, and catches up when it connects again. */
const MAX_UNSENT_BYTES = 256 * 1024;

export interface Subscriber {
  id: string;
  socket: WebSocket;
  groupId: string;
  memberId: string;
  blocked: ReadonlySet<string>;
  /** Set when its own "opened" event comes back, which shows that events reach it. */
  ready: boolean;
}

export const refuse = (socket: WebSocket, { status, code }: Refusal): void =>
  socket.close(REFUSED_CLOSE_BASE + status, code);

/** This instance's sockets by group, and what each event means for them. */
export class Hub implements Listener {
  listening = false;
  readonly #byGroup = new Map<string, Set<Subscriber>>();

  add(subscriber: Subscriber): void {
    const { groupId, socket } = subscriber;
    const group = this.#byGroup.get(groupId) ?? new Set();
    this.#byGroup.set(groupId, group.add(subscriber));
    socket.once('close', () => {
      group.delete(subscriber);
      if (!group.size) this.#byGroup.delete(groupId);
    });
  }

  setListening(listening: boolean): void {
    this.listening = listening;
    for (const { socket } of this.#everyone()) socket.close(CONNECT_AGAIN);
  }

  hear(payload: string): void {
    const event = JSON.parse(payload) as GroupEvent;
    switch (event.type) {
      case 'frame':
        return this.#send(event.groupId, event.frame);
      case 'left':
        for (const { socket } of this.#of(event)) refuse(socket, new Refusal('not_a_member'));
        return this.#send(event.groupId, { type: 'members' });
      case 'opened':
        // A member has one socket for a group, on whichever instance: the newest.
        for (const subscriber of this.#of(event)) {
          if (subscriber.id === event.socketId) {
            subscriber.ready = true;
            subscriber.socket.send(JSON.stringify({ type: 'ready' } satisfies LiveFrame));
          } else if (subscriber.ready) refuse(subscriber.socket, new Refusal('too_often'));
        }
        return;
      case 'blocksChanged':
        for (const { socket, memberId } of this.#everyone())
          if (memberId === event.memberId) socket.close(CONNECT_AGAIN);
    }
  }

  #send(groupId: string, frame: LiveFrame): void {
    const text = JSON.stringify(frame);
    for (const { socket, ready, blocked } of this.#byGroup.get(groupId) ?? []) {
      if (!ready || (frame.type === 'post' && blocked.has(frame.post.member_id))) continue;
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(text);
    }
  }

  #of({ groupId, memberId }: { groupId: string; memberId: string }): Subscriber[] {
    return [...(this.#byGroup.get(groupId) ?? [])].filter((subscriber) => subscriber.memberId === memberId);
  }

  *#everyone(): Generator<Subscriber> {
    for (const group of this.#byGroup.values()) yield* group;
  }
}
