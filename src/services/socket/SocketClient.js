const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30000;
const HEARTBEAT_INTERVAL_MS = 20000;

/**
 * The app's one socket. It reconnects with back-off, and restores its subscriptions.
 *
 * Besides the server's events, it emits `disconnected`, `unauthorized`, and `resync` after any
 * interruption in which events may have been missed.
 */
export class SocketClient {
  listenersByType = new Map();
  subscriberCountsByChannel = new Map();
  socket = null;
  isConnected = false;
  hasMissedEvents = false;
  retryCount = 0;

  /** @param {() => WebSocket} openSocket */
  constructor(openSocket) {
    this.openSocket = openSocket;
  }

  connect() {
    if (this.socket) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.socket = this.openSocket();
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data));
    this.socket.onclose = ({ code }) => this.handleClose(code);
    this.isAwaitingEvent = false;
    this.heartbeatTimer = setInterval(
      () => this.checkHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  disconnect() {
    clearTimeout(this.retryTimer);
    clearInterval(this.heartbeatTimer);
    if (!this.socket) {
      return;
    }
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.isConnected = false;
    this.hasMissedEvents = true;
    this.emitEvent('disconnected');
  }

  /** Returns false, and sends nothing, while disconnected. */
  sendFrame(type, data) {
    if (this.isConnected) {
      this.socket.send(JSON.stringify({ type, data }));
    }
    return this.isConnected;
  }

  addListener(type, listener) {
    const listeners = this.listenersByType.get(type) ?? new Set();
    this.listenersByType.set(type, listeners.add(listener));
    return () => {
      listeners.delete(listener);
    };
  }

  subscribeToChannel(channel) {
    const counts = this.subscriberCountsByChannel;
    counts.set(channel, (counts.get(channel) ?? 0) + 1);
    this.sendFrame('subscribe', { channel });
    return () => {
      counts.set(channel, counts.get(channel) - 1);
      if (counts.get(channel) === 0) {
        counts.delete(channel);
        this.sendFrame('unsubscribe', { channel });
      }
    };
  }

  emitEvent(type, data) {
    this.listenersByType.get(type)?.forEach(listener => listener(data));
  }

  handleEvent({ type, data }) {
    this.isAwaitingEvent = false;
    if (type === 'connected') {
      this.isConnected = true;
      this.retryCount = 0;
      for (const channel of this.subscriberCountsByChannel.keys()) {
        this.sendFrame('subscribe', { channel });
      }
    }
    this.emitEvent(type, data);
    if (type === 'connected' && this.hasMissedEvents) {
      this.emitEvent('resync');
    }
  }

  handleClose(code) {
    this.disconnect();
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      this.emitEvent('unauthorized');
      return;
    }
    const maxDelay = Math.min(
      MAX_RETRY_DELAY_MS,
      FIRST_RETRY_DELAY_MS * 2 ** this.retryCount,
    );
    this.retryCount += 1;
    // The jitter keeps phones from reconnecting together after a server restart.
    const delay = maxDelay * (0.5 + Math.random() / 2);
    this.retryTimer = setTimeout(() => this.connect(), delay);
  }

  /** A phone that changes network can keep a dead socket open for minutes. */
  checkHeartbeat() {
    if (this.isAwaitingEvent) {
      this.handleClose();
      return;
    }
    this.isAwaitingEvent = true;
    this.sendFrame('ping');
  }
}
