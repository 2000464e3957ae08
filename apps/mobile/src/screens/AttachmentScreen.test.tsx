import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttachment, buildImageAttachment } from '../../test/attachmentFixtures';
import { createTestApp } from '../../test/createTestApp';
import { renderRoute } from '../../test/renderRoute';

async function openAttachment(attachment) {
  const app = await createTestApp();
  renderRoute(app, 'Attachment', { attachment });
  return app.services;
}

test('downloads the file with the session', async () => {
  const { fileCache } = await openAttachment(buildAttachment());
  await screen.findByLabelText('plan.pdf');

  expect(fileCache.loadFile).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'http://127.0.0.1/attachments/attachment-1',
      headers: { Authorization: 'Bearer test-token' },
    }),
  );
});

test('shares the downloaded image', async () => {
  const { sharing } = await openAttachment(buildImageAttachment());
  await screen.findByRole('img', { name: 'chart.png' });

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(sharing.shareLocalFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///cache/chart.png' }),
  );
});

test('shows the current page of a PDF', async () => {
  await openAttachment(buildAttachment());

  fireEvent(await screen.findByLabelText('plan.pdf'), 'pageChange', 3, 12);

  expect(screen.getByText('Page 3 of 12')).toBeOnTheScreen();
});

test('offers another app for a PDF that fails to render', async () => {
  await openAttachment(buildAttachment());

  fireEvent(await screen.findByLabelText('plan.pdf'), 'error');

  expect(screen.getByRole('button', { name: 'Open in…' })).toBeOnTheScreen();
});

test('downloads the file again after a failure', async () => {
  const app = await createTestApp();
  app.services.fileCache.loadFile.mockRejectedValueOnce(new Error('Connection lost'));
  renderRoute(app, 'Attachment', { attachment: buildImageAttachment() });

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('img', { name: 'chart.png' })).toBeOnTheScreen();
});
