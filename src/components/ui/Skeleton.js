// Loading placeholders in the shape of the content.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ListSection } from './ListSection';

const TITLE_WIDTHS = ['72%', '58%', '82%', '64%', '68%'];

/** Stands in for one ListSection of at most five rows. */
export const SkeletonRows = ({ rowCount = TITLE_WIDTHS.length, hasAvatars = false }) => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  return (
    <ListSection accessible role="progressbar" aria-label={t('loading')}>
      {TITLE_WIDTHS.slice(0, rowCount).map(width => (
        <View key={width} style={styles.row}>
          {hasAvatars && <View style={[styles.bar, styles.avatar]} />}
          <View style={styles.texts}>
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.subtitleBar]} />
          </View>
          <View style={[styles.bar, styles.valueBar]} />
        </View>
      ))}
    </ListSection>
  );
};

/** Stands in for a whole list, or for a detail screen if `hasHeading` is set. */
export const Skeleton = ({ hasHeading = false, hasAvatars }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {hasHeading && (
        <View style={styles.heading}>
          <View style={[styles.bar, styles.headingBar]} />
          <View style={[styles.bar, styles.subtitleBar]} />
        </View>
      )}
      <SkeletonRows hasAvatars={hasAvatars} />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {
    flex: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxPageWidth,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  heading: { gap: spacing.md, padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 62,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: 6 },
  bar: { height: 12, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  headingBar: { width: '56%', height: 22 },
  subtitleBar: { width: '36%', height: 10 },
  valueBar: { width: 54 },
  avatar: { width: 38, height: 38 },
}));
