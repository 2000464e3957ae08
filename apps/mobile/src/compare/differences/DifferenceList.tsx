import { Card, RowGroup, SectionHeader, spacing, Text } from '@branchlight/design';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DifferenceReport } from '../../api/schema';
import { formatCredits } from '../../billing/formatCredits';
import { useMergeTray } from '../../merge/useMergeTray';
import type { ConversationTree } from '../../messages/conversationTree';
import { useModelLabel } from '../../models/useModels';
import type { Comparison } from '../comparisonSelectors';
import { AgreementRow } from './AgreementRow';
import { attributePoints } from './attributePoints';
import { QuoteList } from './QuoteList';

interface DifferenceListProps {
  report: DifferenceReport;
  comparison: Comparison;
  tree: ConversationTree;
}

const SECTIONS = [
  { kind: 'disagreement', title: 'Where they disagree', color: 'warning' },
  { kind: 'agreement', title: 'Where they agree', color: 'accent' },
  { kind: 'unique', title: 'Only one mentions', color: 'textTertiary' },
] as const;

export function DifferenceList({ report, comparison, tree }: DifferenceListProps): ReactElement {
  const tray = useMergeTray(comparison.prompt.conversationId, tree);
  const modelLabel = useModelLabel(report.modelId);
  const allPoints = attributePoints(report, comparison.answers);
  const cost = report.creditsCharged > 0 ? ` for ${formatCredits(report.creditsCharged)}` : '';

  return (
    <>
      {SECTIONS.map(({ kind, title, color }) => {
        const points = allPoints.filter((point) => point.kind === kind);
        return (
          <Fragment key={kind}>
            <SectionHeader title={title} color={color} style={styles.sectionHeader} />
            {points.length === 0 && (
              <Text variant="row" color="textSecondary">
                Nothing found.
              </Text>
            )}
            {kind === 'agreement' && points.length > 0 ? (
              <RowGroup>
                {points.map((point, index) => (
                  <AgreementRow key={index} point={point} tray={tray} />
                ))}
              </RowGroup>
            ) : (
              points.map((point, index) => (
                <Card key={index} style={styles.card}>
                  <Text variant="rowStrong">{point.title}</Text>
                  <QuoteList quotes={point.quotes} tray={tray} />
                </Card>
              ))
            )}
          </Fragment>
        );
      })}
      <Text variant="caption" color="textTertiary" align="center">
        {report.state === 'done' && `Found by ${modelLabel}${cost}.\n`}
        Each quote was checked against its answer.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginBottom: -spacing.xs },
  card: { gap: spacing.md },
});
