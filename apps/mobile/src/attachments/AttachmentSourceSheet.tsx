import { ActionSheet, ConfirmationDialog, showToast, type SheetAction } from '@branchlight/design';
import { useState, type ReactElement } from 'react';

import { CameraError, type PickedFile } from '../native/files';
import { useNativeServices } from '../native/NativeServicesProvider';
import {
  MAX_ATTACHMENT_BYTES,
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
} from './attachmentLimits';
import { useDraftAttachmentList } from './draftAttachmentStore';
import { useDraftAttachmentEditor } from './useDraftAttachments';

interface AttachmentSourceSheetProps {
  draftKey: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AttachmentSourceSheet({
  draftKey,
  isOpen,
  onClose,
}: AttachmentSourceSheetProps): ReactElement {
  const { filePicker } = useNativeServices();
  const editor = useDraftAttachmentEditor(draftKey);
  const remainingCount = MAX_ATTACHMENT_COUNT - useDraftAttachmentList(draftKey).length;
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function attachFiles(pickedFiles: Promise<PickedFile[]>): void {
    pickedFiles.then((files) => editor.addFiles(files), reportPickerError);
  }

  function reportPickerError(error: unknown): void {
    if (!(error instanceof CameraError)) {
      showToast({ type: 'error', title: 'Couldn’t open that file', message: 'Try again.' });
    } else if (error.reason === 'unavailable') {
      showToast({ type: 'error', title: 'No camera is available' });
    } else {
      setIsCameraDenied(true);
    }
  }

  const actions: SheetAction[] = [
    {
      label: 'Take photo',
      icon: 'camera-outline',
      onPress: () => attachFiles(filePicker.takePhoto()),
    },
    {
      label: 'Choose photos',
      icon: 'image-multiple-outline',
      onPress: () => attachFiles(filePicker.pickPhotos({ maxCount: remainingCount })),
    },
    {
      label: 'Choose files',
      description: 'PDF, Word, text, code, CSV or audio',
      icon: 'paperclip',
      onPress: () =>
        attachFiles(
          filePicker.pickDocuments({ allowsMultiple: true, maxSizeBytes: MAX_ATTACHMENT_BYTES }),
        ),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title="Attach"
        subtitle={
          remainingCount > 0
            ? `Up to ${MAX_ATTACHMENT_COUNT} files, ${MAX_ATTACHMENT_MEGABYTES} MB each`
            : `This message has ${MAX_ATTACHMENT_COUNT} files. Remove one to add another.`
        }
        actions={actions.map((action) => ({ ...action, disabled: remainingCount <= 0 }))}
        onClose={onClose}
      />
      <CameraPermissionDialog isOpen={isCameraDenied} onClose={() => setIsCameraDenied(false)} />
    </>
  );
}

function CameraPermissionDialog({
  isOpen,
  onClose,
}: Omit<AttachmentSourceSheetProps, 'draftKey'>): ReactElement {
  const { links } = useNativeServices();

  function openSettings(): void {
    onClose();
    void links.openAppSettings();
  }

  return (
    <ConfirmationDialog
      isOpen={isOpen}
      title="Enable camera in Settings"
      message="Branchlight uses the camera only when you take a photo to attach."
      confirmLabel="Open Settings"
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
