// The list screen of one kind: the server's records merged with this device's drafts.
import { useNavigation } from '@react-navigation/native';
import { isEditable } from '../../../server/contract/submissions';
import { matchesFilters } from '../../hooks/submissionCache';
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

/** A draft is listed in place of the record that it edits, unless someone has since filed that. */
function isReplacedByDraft(submission, drafts) {
  return isEditable(submission) && drafts.some(draft => draft.serverId === submission.id);
}

/** Each entry has a `draft` or a `submission`. */
function mergeEntries(drafts, submissions) {
  return [
    ...drafts.map(draft => ({ id: draft.localId, draft })),
    ...submissions
      .filter(submission => !isReplacedByDraft(submission, drafts))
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
      isListed={summary => matchesFilters(summary, filters) && !isReplacedByDraft(summary, drafts)}
    >
      <PagedList
        key={JSON.stringify(filters)}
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
