/** Joins the parts of a subtitle with middle dots, and skips the missing ones. */
export function joinTexts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
