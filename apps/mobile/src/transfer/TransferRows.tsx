import { Icon, ListRow, RowGroup } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useStackNavigation } from '../navigation/routes';
import { formatProgress } from './import/formatProgress';
import { useImportUpload } from './import/useImportUpload';
import { isImportActive, useLatestImport } from './import/useLatestImport';

export function TransferRows(): ReactElement {
  const navigation = useStackNavigation();
  const importSubtitle = useImportSubtitle();

  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="tray-arrow-down" />}
        title="Import chats"
        subtitle={importSubtitle}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        leading={<Icon name="tray-arrow-up" />}
        title="Export your data"
        subtitle="Chats, personas and memory"
        hasChevron
        onPress={() => navigation.navigate('Export')}
      />
    </RowGroup>
  );
}

function useImportSubtitle(): string {
  const upload = useImportUpload();
  const { data: job } = useLatestImport();

  if (upload.status === 'uploading') {
    return `Uploading · ${formatProgress(upload.progress)}`;
  }
  if (job && isImportActive(job)) {
    return `Importing · ${formatProgress(job.progress)}`;
  }
  return upload.status === 'failed' ? 'The upload failed' : 'From ChatGPT, Claude or Branchlight';
}
