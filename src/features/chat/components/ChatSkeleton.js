import { StyleSheet } from 'react-native';
import { Row, Skeleton, SkeletonBlock } from '../../../components';
import { radii, spacing } from '../../../theme';

const BUBBLE_WIDTHS = ['62%', '44%', '70%', '52%'];

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Row key={width} justify={index % 2 ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width={width} height={48} radius={radii.lg} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', padding: spacing.lg },
});
