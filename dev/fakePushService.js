import { nanoid } from '@reduxjs/toolkit';
import axios from 'axios';

const POLL_INTERVAL_MS = 2000;

/** Emits the pushes that the development server has recorded for this device. */
export function createFakePushService(apiBaseUrl) {
  const deviceToken = `fake-${nanoid()}`;
  let lastPushId = 0;

  async function emitNewPushes(listener) {
    const { data: pushes } = await axios
      .get(`${apiBaseUrl}/dev/pushes`, { params: { recipient: deviceToken } })
      .catch(() => ({ data: [] }));
    for (const push of pushes.filter(({ id }) => id > lastPushId).reverse()) {
      lastPushId = push.id;
      listener({ ...push, wasOpened: false });
    }
  }

  return {
    register: async () => deviceToken,
    onMessage(listener) {
      const timer = setInterval(
        () => emitNewPushes(listener),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
