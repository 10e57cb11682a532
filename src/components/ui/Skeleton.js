// Loading placeholders in the shape of the content.
import { useContext } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { ListSection } from './ListSection';
import { PaneContext } from './PaneContext';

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

/** Stands in for a list, for one under a summary card, or for a detail screen with a heading. */
export const Skeleton = ({ hasCard = false, hasHeading = false, hasAvatars = false }) => {
  const styles = useStyles();
  const isInDetailPane = useContext(PaneContext) === 'detail';
  return (
    <View style={[styles.container, isInDetailPane && styles.paneContainer]}>
      {hasCard && (
        <Card isPadded>
          <View style={[styles.bar, styles.subtitleBar]} />
          <View style={[styles.bar, styles.headingBar]} />
          <View style={[styles.bar, styles.box]} />
        </Card>
      )}
      {hasHeading && (
        <View style={styles.heading}>
          {hasAvatars && <View style={[styles.bar, styles.headingAvatar]} />}
          <View style={styles.headingTexts}>
            <View style={[styles.bar, styles.headingBar]} />
            <View style={[styles.bar, styles.subtitleBar]} />
          </View>
        </View>
      )}
      <SkeletonRows hasAvatars={hasAvatars && !hasHeading} />
    </View>
  );
};

export const SkeletonForm = () => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.field}>
          <View style={[styles.bar, styles.subtitleBar]} />
          <View style={[styles.bar, styles.box]} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {
    flex: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  paneContainer: { maxWidth: sizes.maxPageWidth, padding: spacing.xl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xs },
  headingTexts: { flex: 1, gap: spacing.md },
  field: { gap: spacing.sm, paddingTop: spacing.xs },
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
  box: { height: sizes.control, borderRadius: radii.control },
  avatar: { width: 38, height: 38 },
  headingAvatar: { width: 56, height: 56 },
}));
