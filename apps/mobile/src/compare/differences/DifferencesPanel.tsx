import { Banner, EmptyState, ErrorState, ScreenScrollView, sizes } from '@branchlight/design';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorCodeText, getErrorText } from '../../api/errorText';
import type { DifferenceReport, ErrorCode } from '../../api/schema';
import type { ConversationTree } from '../../messages/conversationTree';
import { MIN_COMPARED_MODELS } from '../../models/modelSelection';
import type { Comparison } from '../comparisonSelectors';
import { DifferenceList } from './DifferenceList';
import { DifferencesRequestBar } from './DifferencesRequestBar';
import { DifferencesSkeleton } from './DifferencesSkeleton';
import { isReportRunning, useDifferenceReport } from './useDifferenceReport';

interface DifferencesPanelProps {
  comparison: Comparison;
  tree: ConversationTree;
}

interface ReportStatusProps {
  query: UseQueryResult<DifferenceReport | null>;
  hasEnoughAnswers: boolean;
}

function describeReportFailure(errorCode: ErrorCode): string {
  return `${getErrorCodeText(errorCode)}\nYou were not charged.`;
}

/** Explains why there is no finished report to show. */
function ReportStatus({ query, hasEnoughAnswers }: ReportStatusProps): ReactElement {
  const report = query.data;
  if (report === undefined && query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title="Not available offline"
        message="Connect to see where these answers differ."
      />
    );
  }
  if (query.isLoadingError) {
    return (
      <ErrorState
        title="Couldn’t load the differences"
        message={getErrorText(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (report === undefined || isReportRunning(report)) {
    return <DifferencesSkeleton isAnalyzing={report !== undefined} />;
  }
  if (report?.errorCode) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t find the differences"
        message={describeReportFailure(report.errorCode)}
      />
    );
  }
  return (
    <EmptyState
      icon="compare-horizontal"
      tone="blue"
      title="See where they differ"
      message={
        hasEnoughAnswers
          ? 'One model reads the answers and shows where they disagree, where they agree and what only one mentions.'
          : 'This needs at least two finished answers.'
      }
    />
  );
}

export function DifferencesPanel({ comparison, tree }: DifferencesPanelProps): ReactElement {
  const query = useDifferenceReport(comparison.group.id);
  const report = query.data;
  const completeAnswers = comparison.answers.filter(({ reply }) => reply.status === 'complete');
  const hasEnoughAnswers = completeAnswers.length >= MIN_COMPARED_MODELS;
  const isOutdated =
    report?.state === 'done' &&
    completeAnswers.some(({ reply }) => !report.messageIds.includes(reply.id));
  const hasPoints = report && !isReportRunning(report) && report.points.length > 0;
  const canRequest = report === null || report?.state === 'failed' || isOutdated;

  return (
    <View style={styles.panel}>
      <ScreenScrollView>
        {isOutdated && (
          <Banner
            tone="blue"
            icon="update"
            message="An answer finished after these differences were found."
          />
        )}
        {hasPoints && report.errorCode && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title="Couldn’t update the differences"
            message={describeReportFailure(report.errorCode)}
          />
        )}
        {hasPoints ? (
          <DifferenceList report={report} comparison={comparison} tree={tree} />
        ) : (
          <ReportStatus query={query} hasEnoughAnswers={hasEnoughAnswers} />
        )}
      </ScreenScrollView>
      {canRequest && hasEnoughAnswers && (
        <DifferencesRequestBar
          groupId={comparison.group.id}
          label={hasPoints ? 'Update differences' : 'Find differences'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
