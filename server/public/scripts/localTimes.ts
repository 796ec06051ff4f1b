const DATE_FORMAT: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' };

function formatLocalTime(date: Date, format?: string): string {
  const day = date.toLocaleDateString([], DATE_FORMAT);
  if (format === 'date') return day;
  if (format === 'dateTime') {
    return date.toLocaleString([], { ...DATE_FORMAT, hour: 'numeric', minute: '2-digit' });
  }
  const isToday = date.toDateString() === new Date().toDateString();
  return `${isToday ? 'today' : `on ${day}`} at ${date.toLocaleTimeString()}`;
}

export function showLocalTimes(): void {
  for (const time of document.querySelectorAll('time')) {
    time.textContent = formatLocalTime(new Date(time.dateTime), time.dataset.format);
  }
}
