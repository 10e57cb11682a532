// Downloads the files that the user shares.
import { Buffer } from 'buffer';
import { PATH_BY_KIND } from './submissions.service';

// The server's file names are ASCII, so the header has no encoded `filename*` parameter.
const FILE_NAME_PATTERN = /filename="?([^";]+)/;

/** @typedef {import('../context/DeviceAdaptersContext').SharedFile} SharedFile */

export function createFilesService({ sendRequest }) {
  // Decoding a CSV as text would drop the byte order mark that Excel needs.
  async function downloadFile(config) {
    const { data, headers } = await sendRequest({ ...config, responseType: 'arraybuffer' });
    const [, fileName] = FILE_NAME_PATTERN.exec(headers['content-disposition']);
    return {
      fileName,
      mimeType: headers['content-type'],
      base64Content: Buffer.from(data).toString('base64'),
    };
  }

  return {
    /** @returns {Promise<SharedFile>} */
    downloadFilingStatusCsv: (month, signal) =>
      downloadFile({ url: '/pct-filing-status.csv', params: { month }, signal }),

    /** @returns {Promise<SharedFile>} */
    downloadSubmissionPdf: ({ kind, id }, signal) =>
      downloadFile({ url: `${PATH_BY_KIND[kind]}/${id}/pdf`, signal }),
  };
}
