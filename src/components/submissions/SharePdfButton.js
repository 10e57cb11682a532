export const SharePdfButton = () => null;
