import { api } from '../../api/client';
import { getData } from '../../api/request';
import { getTimeZone } from '../../lib/dates';
import { downloadFile } from '../../lib/downloads';
import type { Filters } from '../authorizations/useFilters';

export async function downloadExport(filters: Filters): Promise<void> {
  const query = { ...filters, time_zone: getTimeZone() };
  const content = await getData(api.GET('/company/export', { params: { query }, parseAs: 'blob' }));
  const prefix = filters.status ? `${filters.status}-` : '';
  downloadFile(`${prefix}authorizations.csv`, content);
}
