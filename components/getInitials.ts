/** Returns the upper-case initials of the first and the last word of `name`. */
export function getInitials(name: string): string {
  // Destructuring iterates by code point, so it does not split a surrogate pair.
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return `${firstInitial}${otherInitials.at(-1) ?? ''}`.toUpperCase();
}
