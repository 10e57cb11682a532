// The top of a submission's detail: its title, affiliate, status and, for a report, `amountText`.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { AppText, useIsWideDetailPane } from '../ui';
import { ReviewCommentAlert } from './ReviewCommentAlert';
import { SubmissionStatusLabel } from './SubmissionStatusLabel';

export const SubmissionHeading = ({ submission, title, amountText }) => {
  const { t } = useTranslation();
  const isWide = useIsWideDetailPane();
  const { affiliate, status, reviewComment } = submission;
  return (
    <>
      <View style={[styles.heading, isWide && styles.wideHeading]}>
        <View style={styles.titles}>
          <AppText variant="display" role="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">
            {joinTexts(getAffiliateLabel(t, affiliate), affiliate.name)}
          </AppText>
        </View>
        <View style={isWide ? styles.summaryColumn : styles.summaryRow}>
          {amountText && <AppText variant="display">{amountText}</AppText>}
          <SubmissionStatusLabel status={status} />
        </View>
      </View>
      <ReviewCommentAlert comment={reviewComment} />
    </>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingHorizontal: spacing.xs },
  wideHeading: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xl },
  titles: { flexShrink: 1, gap: 2 },
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  summaryColumn: { alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
});
