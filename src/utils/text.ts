/** Joins the non-empty `parts` of a caption with middle dots. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Folds letter case and character width. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}
