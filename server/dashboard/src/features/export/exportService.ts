import { api } from '../../api/client';
import { getData } from '../../api/request';
import { getTimeZone } from '../../lib/dates';
import { downloadFile } from '../../lib/downloads';
import type { Filters } from '../authorizations/table/useTableView';

export async function downloadExport(filters: Filters): Promise<void> {
  const query = { ...filters, time_zone: getTimeZone() };
  const content = await getData(api.GET('/company/export', { params: { query }, parseAs: 'blob' }));
  const nameParts = [filters.filter, filters.status, 'authorizations'].filter(Boolean);
  downloadFile(`${nameParts.join('-').replaceAll('_', '-')}.csv`, content);
}
