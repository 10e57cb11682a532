// Opens the system share sheet for a file that is held in memory.
import { Platform } from 'react-native';
import Share from 'react-native-share';

/** @param {import('../../context/DeviceAdaptersContext').SharedFile} file */
export async function shareFile({ fileName, mimeType, base64Content }) {
  // On Android the library would decode a parameter such as "; charset=utf-8" as file content.
  const [mediaType] = mimeType.split(';');
  await Share.open({
    url: `data:${mediaType};base64,${base64Content}`,
    // Android appends the extension of mediaType; iOS uses the name unchanged.
    filename: Platform.OS === 'android' ? fileName.replace(/\.[^.]+$/, '') : fileName,
    // The library's Android FileProvider serves the internal cache and not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
