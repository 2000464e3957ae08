import { buildPickedFile } from '../../test/attachmentFixtures';
import { applyAttachmentLimits, MAX_ATTACHMENT_BYTES } from './attachmentLimits';

test('accepts a file of exactly the size limit', () => {
  const files = [buildPickedFile({ sizeBytes: MAX_ATTACHMENT_BYTES })];

  expect(applyAttachmentLimits(files, 0)).toEqual({ acceptedFiles: files, refusalTexts: [] });
});

test.each([
  [MAX_ATTACHMENT_BYTES + 1, 'plan.pdf is over 20 MB.'],
  [0, 'plan.pdf is empty.'],
])('refuses a file of %i bytes by name', (sizeBytes, expectedText) => {
  const result = applyAttachmentLimits([buildPickedFile({ sizeBytes })], 0);

  expect(result).toEqual({ acceptedFiles: [], refusalTexts: [expectedText] });
});

test('accepts files up to the count limit and states the limit once', () => {
  const files = ['a', 'b', 'c', 'd'].map((name) => buildPickedFile({ name }));

  expect(applyAttachmentLimits(files, 3)).toEqual({
    acceptedFiles: files.slice(0, 2),
    refusalTexts: ['A message takes up to 5 files.'],
  });
});

test('does not count a refused file towards the count limit', () => {
  const files = [buildPickedFile({ sizeBytes: 0 }), buildPickedFile()];

  expect(applyAttachmentLimits(files, 4).acceptedFiles).toEqual([files[1]]);
});
