import { act, screen, userEvent } from '@testing-library/react-native';

import { createTestApp } from '../../../test/createTestApp';
import { createImportJob } from '../../../test/importFixtures';
import { ChatImport } from './ChatImport';

const FILE = { uri: 'file:///a.zip', name: 'a.zip', mimeType: 'application/zip', sizeBytes: 100 };

/** `server.job` is the latest import. An upload replaces it with a finished one. */
async function renderImport(job = null) {
  const app = await createTestApp();
  const server = { job };
  app.services.filePicker.pickDocuments.mockResolvedValue([FILE]);
  app.apiMock.onGet('/imports').reply(() => [200, { items: server.job ? [server.job] : [] }]);
  const handleUpload = jest.fn(() => {
    server.job = createImportJob({ importedCount: 2, messageCount: 8 });
    return [200, server.job];
  });
  app.apiMock.onPost('/imports').reply(handleUpload);
  app.render(<ChatImport />);
  await screen.findByText(job?.fileName ?? 'Bring your history');
  return { app, server, handleUpload };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a picked file is imported', async () => {
  await renderImport();

  await pressButton('Choose a file');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('a file over the limit is refused without an upload', async () => {
  const { app, handleUpload } = await renderImport();
  app.services.filePicker.pickDocuments.mockResolvedValue([
    { ...FILE, sizeBytes: 500 * 1024 ** 2 + 1 },
  ]);

  await pressButton('Choose a file');

  expect(await screen.findByText(/That file is over 500 MB/)).toBeOnTheScreen();
  expect(handleUpload).not.toHaveBeenCalled();
});

test('a failed upload is repeated without picking the file again', async () => {
  const { app, handleUpload } = await renderImport();
  handleUpload.mockReturnValueOnce([503, { code: 'service_unavailable' }]);
  await pressButton('Choose a file');

  await pressButton('Try again');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(app.services.filePicker.pickDocuments).toHaveBeenCalledTimes(1);
});

test('an upload whose response was lost shows the result of its import', async () => {
  const { server, handleUpload } = await renderImport();
  handleUpload.mockImplementationOnce(() => {
    server.job = createImportJob({ fileName: FILE.name, importedCount: 2 });
    return [504];
  });

  await pressButton('Choose a file');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('a running import shows its progress', async () => {
  await renderImport(createImportJob({ state: 'running', progress: 0.42, importedCount: 7 }));

  expect(screen.getByText('42%')).toBeOnTheScreen();
  expect(screen.getByText('7 chats so far')).toBeOnTheScreen();
});

test('a running import is followed until it ends', async () => {
  const { server } = await renderImport(createImportJob({ state: 'running' }));

  server.job = createImportJob({ importedCount: 1 });

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('skipped chats are listed with their reason', async () => {
  const skipGroups = [{ reason: 'malformed', count: 3, titles: ['Trip'] }];

  await renderImport(createImportJob({ skippedCount: 3, skipGroups }));

  expect(screen.getByText('Couldn’t be read')).toBeOnTheScreen();
  expect(screen.getByText('“Trip” and 2 more')).toBeOnTheScreen();
});

test('a failure after some chats says that those were imported', async () => {
  await renderImport(
    createImportJob({ state: 'failed', errorCode: 'import_damaged', importedCount: 5 }),
  );

  expect(screen.getByText('Only part was imported')).toBeOnTheScreen();
  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});

test('no file can be picked offline', async () => {
  const { app } = await renderImport();

  await act(async () => app.services.network.setConnected(false));

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});
