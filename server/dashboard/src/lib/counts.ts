export function formatNumber(value: number): string {
  return value.toLocaleString();
}

/** `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
