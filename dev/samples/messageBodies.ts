export function formatCourtBody(text: string): string {
  return `Sehr geehrte Damen und Herren,\n\n${text}\n\nMit freundlichen Grüßen\nDie Geschäftsstelle`;
}

export function formatFormalBody(text: string, author: string): string {
  return `Sehr geehrte Damen und Herren,\n\n${text}\n\nMit freundlichen Grüßen\n${author}`;
}

export function formatCollegialBody(text: string, author: string): string {
  return `Sehr geehrte Kolleginnen und Kollegen,\n\n${text}\n\nMit freundlichen kollegialen Grüßen\n${author}`;
}
