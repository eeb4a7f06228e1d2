export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join('');
}
