import { Platform } from 'react-native';
import Share from 'react-native-share';
import { shareFile } from './shareFile';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const pdfFile = { fileName: 'pct-214.pdf', mimeType: 'application/pdf', base64Content: 'JVBERg==' };

async function captureShareOptions(file) {
  await shareFile(file);
  return Share.open.mock.lastCall[0];
}

test('passes the content as a data URL', async () => {
  const { url } = await captureShareOptions(pdfFile);

  expect(url).toBe('data:application/pdf;base64,JVBERg==');
});

test('omits the extension only on Android, where the library appends it', async () => {
  const { filename } = await captureShareOptions({ ...pdfFile, fileName: 'pct-2.14.pdf' });

  expect(filename).toBe({ android: 'pct-2.14', ios: 'pct-2.14.pdf' }[Platform.OS]);
});

test('removes parameters from the MIME type', async () => {
  const { url } = await captureShareOptions({
    ...pdfFile,
    mimeType: 'application/pdf; version=1.7',
  });

  expect(url).toBe('data:application/pdf;base64,JVBERg==');
});

test('gives a CSV the media type for which every Android version has an extension', async () => {
  const { url } = await captureShareOptions({
    fileName: 'filing.csv',
    mimeType: 'text/csv; charset=utf-8',
    base64Content: 'YSxi',
  });

  expect(url).toBe(
    {
      android: 'data:text/comma-separated-values;base64,YSxi',
      ios: 'data:text/csv;base64,YSxi',
    }[Platform.OS],
  );
});

test('writes the file to internal storage, which needs no permission', async () => {
  const { useInternalStorage } = await captureShareOptions(pdfFile);

  expect(useInternalStorage).toBe(true);
});

test('does not treat a cancellation as a failure', async () => {
  const { failOnCancel } = await captureShareOptions(pdfFile);

  expect(failOnCancel).toBe(false);
});

test('rejects if the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));

  await expect(shareFile(pdfFile)).rejects.toThrow('activityError');
});
