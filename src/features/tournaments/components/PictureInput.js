import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  FormField,
  IconButton,
  ImageUploadBox,
  Photo,
} from '../../../components';
import { radii, spacing } from '../../../theme';

/** A wide picture of a `useApiForm` form. The input's value is the image's id. */
export function PictureInput({ initialImage, ...fieldProps }) {
  const [image, setImage] = useState(initialImage);
  const noun = fieldProps.label.toLowerCase();
  return (
    <FormField {...fieldProps}>
      {({ value, onChange }) =>
        value ? (
          <Photo image={image} style={styles.preview}>
            <IconButton
              icon="delete-outline"
              variant="overlay"
              label={`Remove the ${noun}`}
              onPress={() => onChange(null)}
            />
          </Photo>
        ) : (
          <ImageUploadBox
            title={`Add a ${noun}`}
            onUploaded={uploadedImage => {
              setImage(uploadedImage);
              onChange(uploadedImage.id);
            }}
          />
        )
      }
    </FormField>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 140,
    padding: spacing.sm,
    alignItems: 'flex-end',
    borderRadius: radii.lg,
  },
});
