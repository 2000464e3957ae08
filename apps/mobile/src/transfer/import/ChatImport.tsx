import { BottomBar, Button, ScreenScrollView, SectionHeader, Text } from '@branchlight/design';
import type { ReactElement } from 'react';

import { useConnectionStatus } from '../../offline/useConnectionStatus';
import { FactList, type Fact } from '../FactList';
import { ImportStatus } from './ImportStatus';
import { useImportUpload, useImportUploadActions } from './useImportUpload';
import { isImportActive, useLatestImport } from './useLatestImport';

const EXPORT_INSTRUCTIONS: Fact[] = [
  {
    icon: 'chat-outline',
    title: 'ChatGPT',
    subtitle: 'Settings › Data controls › Export data. The link arrives by email.',
  },
  {
    icon: 'asterisk',
    title: 'Claude',
    subtitle: 'On the web: Settings › Privacy › Export data. The link arrives by email.',
  },
  {
    icon: 'source-branch',
    title: 'Branchlight',
    subtitle:
      'Your own export, or a chat that someone sent you. Its personas and memory are added too.',
  },
];

export function ChatImport(): ReactElement {
  const { status } = useImportUpload();
  const { pickFile } = useImportUploadActions();
  const { data: job } = useLatestImport();
  const isOffline = useConnectionStatus() !== 'online';
  const hasActionInCard = status === 'failed' || (job?.importedCount ?? 0) > 0;

  return (
    <>
      {/* A new key scrolls back to the top, where the upload's status appears. */}
      <ScreenScrollView key={status}>
        <ImportStatus />
        <SectionHeader title="Where to get your export" />
        <FactList facts={EXPORT_INSTRUCTIONS} tone="neutral" />
        <Text variant="caption" color="textSecondary">
          A zip or JSON file, up to 500 MB. Images and files aren’t imported. Importing the same
          file twice adds nothing.
        </Text>
      </ScreenScrollView>
      <BottomBar>
        <Button
          label="Choose a file"
          icon="file-upload-outline"
          variant={hasActionInCard ? 'secondary' : 'primary'}
          isLoading={status === 'picking'}
          disabled={isOffline || status === 'uploading' || isImportActive(job)}
          onPress={() => void pickFile()}
        />
      </BottomBar>
    </>
  );
}
