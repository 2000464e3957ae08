import { Button, Divider, Text } from '@branchlight/design';
import type { ReactElement } from 'react';

import { getErrorCodeText } from '../../api/errorText';
import type { ImportJob } from '../../api/schema';
import { useStackNavigation } from '../../navigation/routes';
import { ImportCard } from './ImportCard';
import { ImportCounts } from './ImportCounts';
import { listAddedCounts, listImportNotes } from './importSummary';
import { SkipGroupList } from './SkipGroupList';

interface ImportResultCardProps {
  job: ImportJob;
}

const DONE_HEADERS = {
  withAdditions: { icon: 'check', tone: 'accent', title: 'Import finished' },
  withoutAdditions: { icon: 'check', tone: 'neutral', title: 'Nothing new to import' },
} as const;

const FAILED_HEADERS = {
  withAdditions: { icon: 'alert-outline', tone: 'warning', title: 'Only part was imported' },
  withoutAdditions: { icon: 'alert-circle-outline', tone: 'danger', title: 'Couldn’t import' },
} as const;

export function ImportResultCard({ job }: ImportResultCardProps): ReactElement {
  const navigation = useStackNavigation();
  const counts = listAddedCounts(job);
  const headers = job.state === 'failed' ? FAILED_HEADERS : DONE_HEADERS;
  const header = counts.length > 0 ? headers.withAdditions : headers.withoutAdditions;

  return (
    <ImportCard {...header} fileName={job.fileName}>
      {job.errorCode !== null && <Text variant="row">{getErrorCodeText(job.errorCode)}</Text>}
      {counts.length > 0 && <ImportCounts counts={counts} />}
      {listImportNotes(job).map((note) => (
        <Text key={note} variant="caption" color="textSecondary">
          {note}
        </Text>
      ))}
      {job.skippedCount > 0 && (
        <>
          <Divider />
          <SkipGroupList job={job} />
        </>
      )}
      {job.importedCount > 0 && (
        <Button
          label="See your chats"
          onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
        />
      )}
    </ImportCard>
  );
}
