import { Banner, Button, formatCount, RowGroup, SkeletonRows, Text } from '@branchlight/design';
import type { ReactElement } from 'react';

import type { ImportJob } from '../../api/schema';
import { ImportCard } from './ImportCard';
import { ImportProgress } from './ImportProgress';
import { ImportResultCard } from './ImportResultCard';
import { useImportUpload, useImportUploadActions, type ImportUpload } from './useImportUpload';
import { isImportActive, useLatestImport } from './useLatestImport';

interface UploadCardProps<Status extends ImportUpload['status']> {
  upload: Extract<ImportUpload, { status: Status }>;
}

/** The current upload or the latest import, or an introduction if there has been neither. */
export function ImportStatus(): ReactElement {
  const upload = useImportUpload();
  const { data: job, isLoading, isError, refetch } = useLatestImport();

  if (upload.status === 'uploading') {
    return <UploadProgressCard upload={upload} />;
  }
  if (job && isImportActive(job)) {
    return <JobProgressCard job={job} />;
  }
  if (upload.status === 'failed' || upload.status === 'refused') {
    return <UploadFailureCard upload={upload} />;
  }
  if (job) {
    return <ImportResultCard job={job} />;
  }
  if (isLoading) {
    return (
      <RowGroup>
        <SkeletonRows label="Loading your last import" rowCount={1} hasTile />
      </RowGroup>
    );
  }
  return (
    <>
      {isError && (
        <Banner
          tone="danger"
          title="Couldn’t load your last import"
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
      <Text variant="headline">Bring your history</Text>
      <Text variant="row" color="textSecondary">
        Edits and regenerated replies become branches, and you can continue any chat with any model.
      </Text>
    </>
  );
}

function UploadProgressCard({ upload }: UploadCardProps<'uploading'>): ReactElement {
  return (
    <ImportCard
      icon="cloud-upload-outline"
      tone="accent"
      title="Uploading"
      fileName={upload.file.name}
    >
      <ImportProgress
        label="Upload progress"
        progress={upload.progress}
        caption="Keep Branchlight open until this ends."
      />
      <Button label="Cancel upload" variant="secondary" onPress={upload.cancel} />
    </ImportCard>
  );
}

function UploadFailureCard({ upload }: UploadCardProps<'failed' | 'refused'>): ReactElement {
  const { uploadFile } = useImportUploadActions();
  const file = upload.status === 'failed' ? upload.file : undefined;

  return (
    <ImportCard
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t upload"
      fileName={file?.name}
    >
      <Text variant="row">{upload.errorText}</Text>
      {file && <Button label="Try again" onPress={() => void uploadFile(file)} />}
    </ImportCard>
  );
}

function JobProgressCard({ job }: { job: ImportJob }): ReactElement {
  const caption =
    job.state === 'queued'
      ? 'Waiting to start'
      : `${formatCount(job.importedCount, 'chat')} so far`;

  return (
    <ImportCard icon="source-branch" tone="accent" title="Importing" fileName={job.fileName}>
      <ImportProgress label="Import progress" progress={job.progress} caption={caption} />
      <Text variant="row">You can leave this screen or close the app. The import carries on.</Text>
    </ImportCard>
  );
}
