/** Joins the non-empty `parts` of a caption with middle dots. */
export function joinParts(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts each non-empty element of `lines` on a line of its own. */
export function joinLines(
  ...lines: (string | null | undefined | false)[]
): string {
  return lines.filter(Boolean).join('\n');
}

/** Folds letter case and character width. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

/** Names a product as the trade does: "Twill 8012". */
export function getProductTitle({
  name,
  code,
}: {
  name: string;
  code: string;
}): string {
  return name.includes(code) ? name : `${name} ${code}`;
}
