// The list screen of one kind: the server's records merged with this device's drafts.
import { useNavigation } from '@react-navigation/native';
import { useDrafts } from '../../hooks/useDrafts';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useListSelection } from '../../hooks/useListSelection';
import { getDetailParams, useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { useSubmissionList } from '../../hooks/useSubmissions';
import { FORM_ROUTE_BY_KIND, ROUTES } from '../../navigation/routes';
import { ICON_BY_KIND } from '../../utils/submissionText';
import { PagedList } from '../query/PagedList';
import { Button, StickyFooter } from '../ui';
import { SubmissionListLayout } from './SubmissionListLayout';

/** Each entry has a `draft` or a `submission`. A draft stands in for the record that it edits. */
function mergeEntries(drafts, submissions) {
  const editedIds = drafts.map(draft => draft.serverId);
  return [
    ...drafts.map(draft => ({ id: draft.localId, draft })),
    ...submissions
      .filter(({ id }) => !editedIds.includes(id))
      .map(submission => ({ id: submission.id, submission })),
  ];
}

/** `Row` receives an entry's `draft` or `submission`, `isSelected` and `onPress`. */
export const SubmissionListView = ({
  kind,
  filters,
  title,
  controls,
  newLabel,
  compareEntries,
  Row,
  ...listProps
}) => {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const listSelection = useListSelection(ROUTES.submissionDetail);
  const { openDraft, openSubmission } = useSubmissionNavigation();
  const query = useSubmissionList(kind, filters);
  const drafts = useDrafts().drafts.filter(
    draft =>
      draft.kind === kind && (!filters.affiliateId || draft.affiliateId === filters.affiliateId),
  );

  const openEntry = ({ draft, submission }) => {
    if (draft) {
      openDraft(draft);
    } else if (isWideLayout) {
      listSelection.selectItem(getDetailParams(submission));
    } else {
      openSubmission(submission);
    }
  };

  const renderEntry = entry => (
    <Row
      draft={entry.draft}
      submission={entry.submission}
      isSelected={entry.id === listSelection.selection?.id}
      onPress={() => openEntry(entry)}
    />
  );

  return (
    <SubmissionListLayout
      title={title}
      icon={ICON_BY_KIND[kind]}
      controls={controls}
      listSelection={listSelection}
    >
      <PagedList
        query={query}
        items={mergeEntries(drafts, query.data?.items ?? []).sort(compareEntries)}
        renderItem={renderEntry}
        {...listProps}
      />
      <StickyFooter>
        <Button
          icon="plus"
          label={newLabel}
          onPress={() =>
            navigation.navigate(FORM_ROUTE_BY_KIND[kind], { affiliateId: filters.affiliateId })
          }
        />
      </StickyFooter>
    </SubmissionListLayout>
  );
};
