import { useLinkTo } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { useRecordBannerEventMutation } from '../../../api';
import { Row, Touchable } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { ReportButton } from '../../safety/components/ReportButton';
import { useImpression } from '../useImpression';
import { Banner } from './Banner';

const DOT_SIZE = 6;
const ACTIVE_DOT_WIDTH = 22;

const computeDotsWidth = count =>
  ACTIVE_DOT_WIDTH + count * (DOT_SIZE + spacing.xs);

function PageDots({ count, activeIndex }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" style={styles.dots}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === activeIndex && styles.activeDot]}
        />
      ))}
    </Row>
  );
}

/** `banners` must not be empty. */
export function BannerCarousel({ banners }) {
  const styles = useStyles();
  const openLink = useLinkTo();
  const viewRef = useRef(null);
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [recordBannerEvent] = useRecordBannerEventMutation();
  const activeIndex = Math.min(Math.max(pageIndex, 0), banners.length - 1);
  const activeId = banners[activeIndex].id;

  const recordEvent = (campaignId, kind) =>
    recordBannerEvent({ campaignId, bannerEventRequest: { kind } });
  useImpression(viewRef, activeId, () => recordEvent(activeId, 'impression'));

  function openBanner({ id, target }) {
    recordEvent(id, 'tap');
    openLink(target.link);
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.pager}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {banners.map(banner => (
          <Touchable
            key={banner.id}
            aria-label={`Sponsored: ${banner.headline}. ${banner.target.name}`}
            onPress={() => openBanner(banner)}
            style={[styles.page, { width }]}
          >
            <Banner
              image={banner.image}
              headline={banner.headline}
              targetName={banner.target.name}
              trailingWidth={computeDotsWidth(banners.length)}
            />
          </Touchable>
        ))}
      </ScrollView>
      <View style={styles.reportButton}>
        <ReportButton
          key={activeId}
          targetKind="banner"
          targetId={activeId}
          variant="overlay"
        />
      </View>
      {banners.length > 1 && (
        <PageDots count={banners.length} activeIndex={activeIndex} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  pager: { marginHorizontal: -spacing.lg },
  page: { flexGrow: 1, paddingHorizontal: spacing.lg },
  reportButton: { position: 'absolute', top: spacing.sm, right: spacing.xxl },
  dots: {
    position: 'absolute',
    right: spacing.xxxl,
    bottom: 18,
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onDarkMuted,
  },
  activeDot: { width: ACTIVE_DOT_WIDTH, backgroundColor: colors.primary },
}));
