import { useDispatch } from 'react-redux';
import {
  api,
  useAddFavouriteFieldMutation,
  useRemoveFavouriteFieldMutation,
} from '../../../api';
import { IconButton } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsOffline } from '../../../hooks/useIsOffline';

const patchUserState = (fieldId, isFavourite) =>
  api.util.updateQueryData('getFieldUserState', { fieldId }, userState => {
    userState.isFavourite = isFavourite;
  });

/** `isFavourite` is undefined until it has loaded. The heart changes before the API responds. */
export function FavouriteButton({ fieldId, isFavourite }) {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const [addFavourite] = useAddFavouriteFieldMutation();
  const [removeFavourite] = useRemoveFavouriteFieldMutation();
  const [toggleFavourite] = useAsyncAction(async () => {
    const patch = dispatch(patchUserState(fieldId, !isFavourite));
    const sendRequest = isFavourite ? removeFavourite : addFavourite;
    try {
      await sendRequest({ fieldId }).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  });
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      variant={isFavourite ? 'primary' : 'overlay'}
      isDisabled={isOffline || isFavourite === undefined}
      onPress={toggleFavourite}
    />
  );
}
