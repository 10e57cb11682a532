import { extractText } from 'unpdf';

/** Returns the text of all pages of a PDF response, with one space for each run of white space. */
export async function extractPdfText(response) {
  const { text: pageTexts } = await extractText(new Uint8Array(response.body));
  return pageTexts.join(' ').replace(/\s+/g, ' ');
}
