import { useDispatch } from 'react-redux';
import { api, useGetSlotGridQuery } from '../../api';
import {
  useSocketChannels,
  useSocketEvent,
} from '../../services/socket/socketHooks';
import { areOverlapping } from './slots';

/** Only the slots that change get a new identity, so only their tiles render again. */
const patchSlots = update =>
  api.util.updateQueryData('getSlotGrid', { fieldId: update.fieldId }, grid => {
    for (const slot of grid.days.flatMap(day => day.slots)) {
      if (areOverlapping(slot, update)) {
        slot.status = update.status;
      }
    }
  });

/** The query of a field's grid, kept current by the socket. */
export function useLiveSlotGrid(fieldId) {
  const dispatch = useDispatch();
  const query = useGetSlotGridQuery({ fieldId });
  const channel = `field:${fieldId}`;
  // A response in flight may predate an event, so events apply after it.
  const waitForResponse = () =>
    dispatch(api.util.getRunningQueryThunk('getSlotGrid', { fieldId }));

  useSocketChannels([channel]);
  useSocketEvent('subscribed', async subscription => {
    if (subscription.channel === channel) {
      await waitForResponse();
      dispatch(
        api.endpoints.getSlotGrid.initiate(
          { fieldId },
          { subscribe: false, forceRefetch: true },
        ),
      );
    }
  });
  useSocketEvent('slot.updated', async update => {
    if (update.fieldId === fieldId) {
      await waitForResponse();
      dispatch(patchSlots(update));
    }
  });
  return query;
}
