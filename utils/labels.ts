/** Joins the parts that exist: "Intermediate · Left side". */
export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

export function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  // Leaves out the "da" of "Rui da Costa", unless the name was typed in lower case.
  const capitals = letters.filter((letter) => letter === letter.toUpperCase());
  return (capitals.length > 1 ? capitals : letters).slice(0, 2).join('').toUpperCase();
}

export const capped = (count: number, most = 99): string => (count > most ? `${most}+` : String(count));
