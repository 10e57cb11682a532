// Opens the system share sheet for a file that is held in memory. The library writes a copy to the
// app's cache (Android) or temporary directory (iOS), and has no function that deletes it.
import { Platform } from 'react-native';
import Share from 'react-native-share';

function getMediaType(mimeType) {
  // On Android the library would decode a parameter such as "; charset=utf-8" as file content.
  const [mediaType] = mimeType.split(';');
  // Android 9 and earlier have no extension for text/csv, so the file name would end in ".null".
  const isAndroidCsv = Platform.OS === 'android' && mediaType === 'text/csv';
  return isAndroidCsv ? 'text/comma-separated-values' : mediaType;
}

/** @param {import('../../context/DeviceAdaptersContext').SharedFile} file */
export async function shareFile({ fileName, mimeType, base64Content }) {
  await Share.open({
    url: `data:${getMediaType(mimeType)};base64,${base64Content}`,
    // Android appends the extension of the media type; iOS uses the name unchanged.
    filename: Platform.OS === 'android' ? fileName.replace(/\.[^.]+$/, '') : fileName,
    // The library's Android FileProvider serves the internal cache and not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
