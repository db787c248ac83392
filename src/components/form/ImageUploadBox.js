import { ProgressBar } from 'react-native-paper';
import { useImageUpload } from '../../hooks/useImageUpload';
import { createStylesHook, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Notice } from '../Notice';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

/** The dashed box through which every image is uploaded. */
export function ImageUploadBox({ title, onUploaded }) {
  const styles = useStyles();
  const { pickImage, progress, errorMessage, retryUpload } =
    useImageUpload(onUploaded);
  return (
    <Stack gap="md" style={styles.box}>
      <Row gap="md">
        <IconTile icon="image-plus-outline" size={40} />
        <Stack fill>
          <Text variant="row">{title}</Text>
          <Text variant="detail" color="muted">
            {progress === null
              ? 'JPEG, PNG, WebP or HEIC, up to 15 MB'
              : `Uploading… ${Math.round(progress * 100)}%`}
          </Text>
        </Stack>
      </Row>
      <Notice message={errorMessage} />
      {progress === null ? (
        <Row wrap>
          {retryUpload && (
            <Button isCompact label="Retry upload" onPress={retryUpload} />
          )}
          <Button
            isCompact
            requiresNetwork
            variant="secondary"
            label="Choose photo"
            onPress={() => pickImage('library')}
          />
          <Button
            isCompact
            requiresNetwork
            variant="secondary"
            label="Take photo"
            onPress={() => pickImage('camera')}
          />
        </Row>
      ) : (
        <Stack style={styles.progress}>
          <ProgressBar aria-label="Upload progress" animatedValue={progress} />
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    padding: 14,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  progress: { height: spacing.xs },
}));
