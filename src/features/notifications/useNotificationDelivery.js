import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import {
  api,
  useMarkNotificationReadMutation,
  useRegisterPushDeviceMutation,
} from '../../api';
import { useServices } from '../../services/ServicesContext';
import { useSocketEvent } from '../../services/socket/socketHooks';

/** Registers for push, keeps the inbox current, and opens the subject of a tapped push. */
export function useNotificationDelivery() {
  const { pushService } = useServices();
  const dispatch = useDispatch();
  const openLink = useLinkTo();
  const [registerPushDevice] = useRegisterPushDeviceMutation();
  const [markNotificationRead] = useMarkNotificationReadMutation();

  useSocketEvent('notification.created', () =>
    dispatch(api.util.invalidateTags(['notifications'])),
  );

  useEffect(() => {
    pushService
      .register()
      .then(
        token => token && registerPushDevice({ pushDeviceRequest: { token } }),
      );
  }, [pushService, registerPushDevice]);

  useEffect(
    () =>
      pushService.onMessage(({ notificationId, link, wasOpened }) => {
        if (wasOpened) {
          markNotificationRead({ notificationId });
          openLink(link);
        }
      }),
    [markNotificationRead, openLink, pushService],
  );
}
