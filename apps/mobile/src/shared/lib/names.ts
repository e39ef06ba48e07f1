function splitWords(name: string): string[] {
  return name.split(/\s+/).filter((word) => /^[\p{L}\p{N}]/u.test(word));
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
}

/** "Marina de Souza Alves" gives "MA", and "Rosa" gives "RO". */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = splitWords(name);
  const lastWord = otherWords.at(-1);
  const initials = lastWord ? firstWord.charAt(0) + lastWord.charAt(0) : firstWord.slice(0, 2);
  return initials.toUpperCase();
}
