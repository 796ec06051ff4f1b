import type { ApiClient } from '@/lib/api/client';
import type { RepresentativeAuthorization } from '@/lib/api/types';

export type Answer = 'accept' | 'reject';

export async function listAuthorizations(api: ApiClient): Promise<RepresentativeAuthorization[]> {
  const { items } = await api.request((client, init) => client.GET('/authorizations', init));
  return items;
}

export function answerAuthorization(
  api: ApiClient,
  id: string,
  answer: Answer,
): Promise<RepresentativeAuthorization> {
  return api.request((client, init) =>
    client.POST(`/authorizations/{id}/${answer}`, { ...init, params: { path: { id } } }),
  );
}
