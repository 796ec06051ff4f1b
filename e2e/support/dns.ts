import { getUrl } from './urls';

export async function setTxtRecords(name: string, values: string[]): Promise<void> {
  await fetch(getUrl('dns', `/${name}`), {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(values),
  });
}
