/** Joins the parts that are present into a caption such as "14:00 · Daily". */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
