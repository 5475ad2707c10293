import { io } from "socket.io-client";

import { endRejectedSession } from "@/stores/sessionStore";

/** "connected" is local: it follows every connection, because events may have been missed before it. */
export type LiveEventName =
  | "connected"
  | "account.changed"
  | "account.synced"
  | "batch.changed"
  | "assistant.changed"
  | "assistant.progress"
  | "finding.changed"
  | "inbox.changed"
  | "invitation.changed"
  | "membership.changed"
  | "notification.pushed"
  | "organization.changed"
  | "proposal.changed";

export interface LiveEvent {
  orgId: string | null;
  subjectId: string | null;
  /** Set if many devices receive the event. Each refetches at a random time within it. */
  refetchWindowMs?: number;
}

type Subscription = { eventName: string; listener: (event: LiveEvent) => void };

const MAX_RECONNECT_JITTER_MS = 1000;
const RETRY_DELAY_MS = 5000;

const subscriptions = new Set<Subscription>();

/** The subscription outlives reconnections. Returns a function that ends it. */
export function subscribeToLiveEvent(eventName: LiveEventName, listener: (event: LiveEvent) => void): () => void {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

function dispatchLiveEvent(eventName: string, event: LiveEvent): void {
  for (const subscription of subscriptions) {
    if (subscription.eventName === eventName) subscription.listener(event);
  }
}

/** Keeps the app's one socket connected, and signs out if the server refuses the token. Returns a closing function. */
export function openLiveConnection(apiUrl: string, accessToken: string): () => void {
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, "")}/socket.io`,
    transports: ["websocket"],
    auth: { token: accessToken },
    forceNew: true,
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnect(delayMs: number): void {
    reconnectTimer = setTimeout(() => socket.connect(), delayMs + Math.random() * MAX_RECONNECT_JITTER_MS);
  }

  socket.onAny(dispatchLiveEvent);
  socket.on("connect", () => dispatchLiveEvent("connected", { orgId: null, subjectId: null }));
  // Socket.IO reconnects by itself unless the server ended the connection. The server does that after a revocation
  // and after it missed events, and its answer to the next attempt tells the two apart.
  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") scheduleReconnect(0);
  });
  socket.on("connect_error", (error: Error & { data?: object }) => {
    if (error.message === "unauthorized") endRejectedSession(error.data);
    else if (!socket.active) scheduleReconnect(RETRY_DELAY_MS);
  });

  return () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
