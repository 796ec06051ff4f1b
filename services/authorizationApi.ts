import type { ApiClient } from '@/lib/api/client';
import type { RepresentativeAuthorization } from '@/lib/api/types';

export async function listAuthorizations(api: ApiClient): Promise<RepresentativeAuthorization[]> {
  const { items } = await api.request((client, init) => client.GET('/authorizations', init));
  return items;
}
