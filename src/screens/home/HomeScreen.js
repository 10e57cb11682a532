// The next task, what needs attention or is waiting on this device, and a tile for each feature.
import { StyleSheet, View } from 'react-native';
import { useQueryClient } from '@tanstack/react-query';
import { AdminOverview } from '../../components/home/AdminOverview';
import { AttentionSection } from '../../components/home/AttentionSection';
import { BrandTitle } from '../../components/home/BrandTitle';
import { DeviceDraftSections } from '../../components/home/DeviceDraftSections';
import { DueReportCard } from '../../components/home/DueReportCard';
import { FeatureTiles } from '../../components/home/FeatureTiles';
import { Greeting } from '../../components/home/Greeting';
import { ScreenContainer, ScrollContent } from '../../components/ui';
import { usePermission } from '../../context/SessionContext';
import { useAttentionItems } from '../../hooks/useAttentionItems';
import { useDirectory } from '../../hooks/useDirectory';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { useRefresh } from '../../hooks/useRefresh';
import { sizes, spacing } from '../../theme/tokens';

export const HomeScreen = () => {
  const queryClient = useQueryClient();
  const isWideLayout = useIsWideLayout();
  const isReviewer = usePermission('submissions.review');
  const attentionItems = useAttentionItems();
  // Downloaded at sign-in, so that the directory and both forms work offline for every role.
  useDirectory();
  useRateSchedule();

  // Home is the bottom of the stack, so the active queries are its own.
  const refreshHome = useRefresh({
    isEnabled: true,
    refetch: () =>
      queryClient.refetchQueries({ type: 'active' }, { throwOnError: true }).then(
        () => ({ error: null }),
        error => ({ error }),
      ),
  });

  return (
    <ScreenContainer headerLeft={<BrandTitle />}>
      <ScrollContent onRefresh={refreshHome} style={isWideLayout && styles.widePage}>
        <Greeting />
        <View style={[styles.columns, isWideLayout && styles.wideColumns]}>
          <View style={isWideLayout ? styles.wideColumn : styles.stackedColumn}>
            <DeviceDraftSections />
            {isReviewer ? <AdminOverview /> : <DueReportCard />}
            <AttentionSection submissions={attentionItems} />
          </View>
          <View style={isWideLayout && styles.wideColumn}>
            <FeatureTiles attentionItems={attentionItems} />
          </View>
        </View>
      </ScrollContent>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  widePage: { maxWidth: sizes.maxPageWidth, padding: spacing.xl },
  columns: { gap: spacing.lg },
  wideColumns: { flexDirection: 'row', gap: spacing.xl },
  stackedColumn: { gap: spacing.lg },
  wideColumn: { flex: 1, gap: spacing.lg },
});
