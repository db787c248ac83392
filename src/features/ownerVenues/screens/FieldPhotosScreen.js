import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAddFieldPhotoMutation,
  useRemoveFieldPhotoMutation,
  useSetFieldPhotoOrderMutation,
} from '../../../api';
import {
  Card,
  ConfirmSheet,
  IconButton,
  ImageUploadBox,
  Notice,
  Photo,
  Row,
  ScreenBody,
  Stack,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { spacing } from '../../../theme';
import { OrderButtons } from '../components/OrderButtons';
import { VenueScreen } from '../components/VenueScreen';
import { useComplexMutation } from '../useComplexMutation';

const MAX_PHOTO_COUNT = 10;

function FieldPhotos({ field: { id: fieldId, photos }, onRefresh }) {
  const addFieldPhoto = useComplexMutation(useAddFieldPhotoMutation);
  const removeFieldPhoto = useComplexMutation(useRemoveFieldPhotoMutation);
  const setFieldPhotoOrder = useComplexMutation(useSetFieldPhotoOrderMutation);
  const [photoIdToRemove, setPhotoIdToRemove] = useState(null);
  const [reorderPhotos, isReordering] = useAsyncAction(orderedPhotos =>
    setFieldPhotoOrder({
      fieldId,
      photoOrderRequest: { photoIds: orderedPhotos.map(({ id }) => id) },
    }),
  );
  return (
    <ScreenBody onRefresh={onRefresh}>
      {photos.length < MAX_PHOTO_COUNT ? (
        <ImageUploadBox
          title="Add a photo"
          onUploaded={image => addFieldPhoto({ fieldId, photoId: image.id })}
        />
      ) : (
        <Notice
          tone="neutral"
          message={`A field can have up to ${MAX_PHOTO_COUNT} photos. Remove one to add another.`}
        />
      )}
      <Text variant="detail" color="muted">
        {photos.length > 0
          ? 'The first photo is the cover that players see in search.'
          : 'A wide shot from a corner works best. Until you add one, players see this drawing.'}
      </Text>
      {photos.length === 0 && (
        <Card isFlush>
          <Photo fallbackKey={fieldId} style={styles.photo} />
        </Card>
      )}
      {photos.map((photo, index) => (
        <Card key={photo.id} isFlush>
          <Photo image={photo} fallbackKey={photo.id} style={styles.photo} />
          <Row style={styles.actions}>
            <Stack fill>
              <Text variant="row">
                {index === 0 ? 'Cover' : `Photo ${index + 1}`}
              </Text>
            </Stack>
            <OrderButtons
              label={`photo ${index + 1}`}
              items={photos}
              index={index}
              isDisabled={isReordering}
              onReorder={reorderPhotos}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Remove photo ${index + 1}`}
              onPress={() => setPhotoIdToRemove(photo.id)}
            />
          </Row>
        </Card>
      ))}
      <ConfirmSheet
        isVisible={photoIdToRemove !== null}
        isDestructive
        title="Remove this photo?"
        message="Players will no longer see it on this field."
        confirmLabel="Remove"
        onConfirm={() =>
          removeFieldPhoto({ fieldId, photoId: photoIdToRemove })
        }
        onClose={() => setPhotoIdToRemove(null)}
      />
    </ScreenBody>
  );
}

export function FieldPhotosScreen({ route }) {
  return (
    <VenueScreen title="Photos" fieldId={route.params.fieldId}>
      {({ field, refetch }) => (
        <FieldPhotos field={field} onRefresh={refetch} />
      )}
    </VenueScreen>
  );
}

const styles = StyleSheet.create({
  photo: { height: 170 },
  actions: { padding: spacing.sm, paddingLeft: 14 },
});
