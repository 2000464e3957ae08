import { buildAttachment } from '../../test/attachmentFixtures';
import { describeAttachment } from './attachmentLabels';

test.each([
  [{ pageCount: 12 }, 'PDF · 12 pages'],
  [{ mime: 'text/csv', sizeBytes: 12 }, 'CSV · 1 KB'],
  [{ mime: 'audio/mp4', sizeBytes: 1_048_000 }, 'Audio · 1.0 MB'],
  [{ mime: 'text/x-python', sizeBytes: 5120 }, 'Text · 5 KB'],
])('describes %j as "%s"', (overrides, expectedText) => {
  expect(describeAttachment(buildAttachment(overrides))).toBe(expectedText);
});
