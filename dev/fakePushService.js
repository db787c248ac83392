import { nanoid } from '@reduxjs/toolkit';
import axios from 'axios';

const POLL_INTERVAL_MS = 2000;

/**
 * Emits the pushes that the development server has recorded for this device. `openPush` emits
 * one again, as tapped.
 */
export function createFakePushService(apiBaseUrl) {
  const deviceToken = `fake-${nanoid()}`;
  const listeners = new Set();
  let lastPushId = 0;
  let pollTimer;

  const emitMessage = message =>
    listeners.forEach(listener => listener(message));

  async function emitNewPushes() {
    const { data: pushes } = await axios
      .get(`${apiBaseUrl}/dev/pushes`, { params: { recipient: deviceToken } })
      .catch(() => ({ data: [] }));
    for (const push of pushes.filter(({ id }) => id > lastPushId).reverse()) {
      lastPushId = push.id;
      emitMessage({ ...push, wasOpened: false });
    }
  }

  return {
    register: async () => deviceToken,
    onMessage(listener) {
      if (listeners.size === 0) {
        pollTimer = setInterval(emitNewPushes, POLL_INTERVAL_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(pollTimer);
        }
      };
    },
    openPush: push => emitMessage({ ...push, wasOpened: true }),
  };
}
