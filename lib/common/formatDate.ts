const DATE_FORMAT: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' };
const TIME_FORMAT: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

function formatTimestamp(timestamp: string, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(undefined, options).format(new Date(timestamp));
}

function isToday(timestamp: string): boolean {
  return new Date(timestamp).toDateString() === new Date().toDateString();
}

export function formatDate(timestamp: string): string {
  return formatTimestamp(timestamp, DATE_FORMAT);
}

export function formatDateTime(timestamp: string): string {
  return formatTimestamp(timestamp, { ...DATE_FORMAT, ...TIME_FORMAT });
}

export function formatCheckTime(timestamp: string): string {
  const day = isToday(timestamp) ? 'today' : `on ${formatDate(timestamp)}`;
  return `${day} at ${formatTimestamp(timestamp, { ...TIME_FORMAT, second: '2-digit' })}`;
}

export function formatRecentDateTime(timestamp: string): string {
  return isToday(timestamp)
    ? `Today, ${formatTimestamp(timestamp, TIME_FORMAT)}`
    : formatDateTime(timestamp);
}

export function formatExpiry(expiresAt: string | null): string {
  return expiresAt ? formatDateTime(expiresAt) : 'No end date';
}
