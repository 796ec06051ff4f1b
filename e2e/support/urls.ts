type Service = 'server' | 'preview' | 'inbox' | 'dns';

/** Each service listens on a free port, which is known only once the run has started. */
export function getUrl(service: Service, path: string = ''): string {
  const origins = {
    server: process.env.E2E_SERVER_URL,
    preview: process.env.E2E_PREVIEW_URL,
    inbox: process.env.E2E_INBOX_URL,
    dns: process.env.E2E_DNS_URL,
  };
  return `${origins[service]}${path}`;
}
