import { API_ROOT } from '@gut-diary/core/groups/endpoints';
import { HEARTBEAT_MS, LIVE_PATH, liveFrame, REFUSED_CLOSE_BASE, type LiveFrame } from '@gut-diary/core/groups/live';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { groupServer } from '@/platform/groupServer';
import { refresh } from './cache';
import { membership } from './device';
import { receivePost } from './outbox';
import { waitAfter } from './retry';

const SILENCE_MS = 2.5 * HEARTBEAT_MS;

function readFrame(data: unknown): LiveFrame | undefined {
  try {
    return liveFrame.parse(JSON.parse(String(data)));
  } catch {
    // From a newer server.
    return undefined;
  }
}

/** However fast others come, go and rename, this device stays within its own limit on calls. */
const REFRESH_GAP_MS = 1000;

let dueRefresh: ReturnType<typeof setTimeout> | undefined;

function refreshSoon(): void {
  dueRefresh ??= setTimeout(() => {
    dueRefresh = undefined;
    void refresh();
  }, REFRESH_GAP_MS);
}

function takeFrame(frame: LiveFrame | undefined): void {
  if (frame?.type === 'post') void receivePost(frame.post);
  // Reading the feed again is how missed posts and removals arrive.
  else if (frame?.type === 'ready') void refresh();
  else if (frame?.type === 'members' || frame?.type === 'ranking') refreshSoon();
}

/** Keeps a group's live socket open while the app is in front and online. Returns the way to stop. */
export function followGroup(groupId: string): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function disconnect(): void {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function lost(refused = false): void {
    disconnect();
    // The calls find out why: they renew an old token, or show that the group is offline or unavailable.
    if (failures === 0 || refused) void refresh();
    after(waitAfter(failures++), connect);
  }

  function connect(): void {
    disconnect();
    if (!groupServer || !onlineManager.isOnline() || !focusManager.isFocused()) return;
    const opened = (socket = new WebSocket(groupServer.replace(/^http/, 'ws') + API_ROOT + LIVE_PATH));
    after(SILENCE_MS, () => lost());
    opened.onopen = async () => {
      const member = await membership.read().catch(() => null);
      if (member && socket === opened)
        opened.send(JSON.stringify({ type: 'listen', token: member.token, group_id: groupId }));
    };
    opened.onmessage = ({ data }) => {
      failures = 0;
      after(SILENCE_MS, () => lost());
      takeFrame(readFrame(data));
    };
    opened.onclose = ({ code }) => lost(code > REFUSED_CLOSE_BASE);
  }

  connect();
  const stops = [onlineManager.subscribe(connect), focusManager.subscribe(connect), disconnect];
  return () => stops.forEach((stop) => stop());
}
