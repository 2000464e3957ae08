import { Button } from '@branchlight/design';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAttachment,
  buildImageAttachment,
  buildPickedFile,
} from '../../test/attachmentFixtures';
import { createTestApp } from '../../test/createTestApp';
import { CameraError } from '../native/files';
import { AttachButton } from './AttachButton';
import { MAX_ATTACHMENT_BYTES } from './attachmentLimits';
import { DraftAttachmentList } from './DraftAttachmentList';
import { useDraftAttachments } from './useDraftAttachments';

function TestComposer({ draftKey, onSend }) {
  const { isReady, storedAttachments, restore } = useDraftAttachments(draftKey);
  return (
    <>
      <DraftAttachmentList draftKey={draftKey} />
      <AttachButton draftKey={draftKey} isDisabled={false} />
      <Button label="Send" disabled={!isReady} onPress={() => onSend(storedAttachments)} />
      <Button
        label="Restore"
        onPress={() => restore([buildImageAttachment({ id: 'refused', messageId: null })])}
      />
    </>
  );
}

async function renderComposer(services?) {
  const app = await createTestApp(services);
  const onSend = jest.fn();
  app.apiMock.onPost('/attachments').reply(201, buildAttachment());
  app.render(<TestComposer draftKey="chat-1" onSend={onSend} />);
  return { ...app, onSend };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function attachFiles(app, files = [buildPickedFile()]) {
  app.services.filePicker.pickDocuments.mockResolvedValueOnce(files);
  await pressButton('Attach');
  await pressButton(/Choose files/);
}

/** Attaches `files`, and returns the request of the first, which never completes. */
async function startPendingUpload(app, files?) {
  app.apiMock.onPost('/attachments').reply(() => new Promise(() => undefined));
  await attachFiles(app, files);
  await waitFor(() => expect(app.apiMock.history.post).toHaveLength(1));
  return app.apiMock.history.post[0];
}

function findStoredChip() {
  return screen.findByRole('button', { name: 'Open plan.pdf' });
}

test('offers an uploaded file for sending', async () => {
  const app = await renderComposer();
  await attachFiles(app);
  await findStoredChip();

  await pressButton('Send');

  expect(app.onSend).toHaveBeenCalledWith([buildAttachment()]);
});

test('shows the progress of an upload', async () => {
  const request = await startPendingUpload(await renderComposer());

  act(() => request.onUploadProgress({ progress: 0.4 }));

  expect(screen.getByRole('progressbar', { name: 'Uploading plan.pdf' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('is not ready to send during an upload', async () => {
  await startPendingUpload(await renderComposer());

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('aborts the upload of a removed file', async () => {
  const request = await startPendingUpload(await renderComposer());

  await pressButton('Remove plan.pdf');

  expect(request.signal.aborted).toBe(true);
  expect(screen.queryByText('plan.pdf')).toBeNull();
});

test('uploads a failed file again on retry', async () => {
  const app = await renderComposer();
  app.apiMock.onPost('/attachments').networkError();
  await attachFiles(app);
  await screen.findByText(/Upload failed/);
  app.apiMock.onPost('/attachments').reply(201, buildAttachment());

  await pressButton(/Retry plan.pdf/);

  expect(await findStoredChip()).toBeOnTheScreen();
});

test('lists a failed file before the others', async () => {
  const app = await renderComposer();
  await attachFiles(app);
  await findStoredChip();
  app.apiMock.onPost('/attachments').networkError();

  await attachFiles(app, [buildPickedFile({ name: 'second.pdf' })]);
  await screen.findByText(/Upload failed/);

  expect(screen.getAllByText(/\.pdf$/)[0]).toHaveTextContent('second.pdf');
});

test('removes a file that the server rejects and gives the reason', async () => {
  const app = await renderComposer();
  app.apiMock.onPost('/attachments').reply(422, { code: 'attachment_unreadable' });

  await attachFiles(app);

  expect(await screen.findByText(/couldn’t be read/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove plan.pdf' })).toBeNull();
});

test('refuses an oversized file without a request', async () => {
  const app = await renderComposer();

  await attachFiles(app, [buildPickedFile({ sizeBytes: MAX_ATTACHMENT_BYTES + 1 })]);

  expect(await screen.findByText('plan.pdf is over 20 MB.')).toBeOnTheScreen();
  expect(app.apiMock.history.post).toHaveLength(0);
});

test('limits the photo picker to the remaining count', async () => {
  const app = await renderComposer();
  await startPendingUpload(app, [buildPickedFile(), buildPickedFile()]);

  await pressButton('Attach');
  await pressButton('Choose photos');

  await waitFor(() =>
    expect(app.services.filePicker.pickPhotos).toHaveBeenCalledWith({ maxCount: 3 }),
  );
});

test('offers Settings when the camera permission is denied', async () => {
  const app = await renderComposer();
  app.services.filePicker.takePhoto.mockRejectedValue(new CameraError('permissionDenied'));
  await pressButton('Attach');
  await pressButton('Take photo');

  await pressButton('Open Settings');

  expect(app.services.links.openAppSettings).toHaveBeenCalled();
});

test('keeps a newer file when the files of a refused prompt are restored', async () => {
  await startPendingUpload(await renderComposer());

  await pressButton('Restore');

  expect(await screen.findAllByRole('button', { name: /^Remove/ })).toHaveLength(2);
});

test('names the expired file of a refused prompt and removes it', async () => {
  const app = await renderComposer();
  app.apiMock.onGet('/attachments/refused/metadata').reply(404, { code: 'not_found' });

  await pressButton('Restore');

  expect(await screen.findByText('chart.png has expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove chart.png' })).toBeNull();
});

test('deletes the local copy of an uploaded file', async () => {
  const app = await renderComposer();

  await attachFiles(app);
  await findStoredChip();

  expect(app.services.filePicker.releaseFile).toHaveBeenCalledWith(buildPickedFile());
});

test('keeps an uploaded file after a restart', async () => {
  const app = await renderComposer();
  await attachFiles(app);
  await findStoredChip();
  screen.unmount();

  await renderComposer(app.services);

  expect(await findStoredChip()).toBeOnTheScreen();
});

test('offers a retry for an upload that a restart interrupted', async () => {
  const app = await renderComposer();
  await startPendingUpload(app);
  screen.unmount();

  await renderComposer(app.services);

  expect(screen.getByRole('button', { name: /Retry plan.pdf/ })).toBeOnTheScreen();
});

test('does not show the files of another draft', async () => {
  await startPendingUpload(await renderComposer());

  screen.rerender(<TestComposer draftKey="chat-2" onSend={jest.fn()} />);

  expect(screen.queryByText('plan.pdf')).toBeNull();
});
