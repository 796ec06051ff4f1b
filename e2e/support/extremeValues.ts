import type { CompanyOptions } from './factories/companies';

type ExtremeCase = { label: string; name: string; role: string; company: CompanyOptions };

/** Each text has the maximum length that the API accepts. */
export const LONGEST = {
  name: 'Maximiliana Alessandra Wolfeschlegelsteinhausen-Featherstonehaugh de Montmorency',
  role: 'Senior Regional Telecommunications Infrastructure Supervisor',
  companyName:
    'Atlantic Intercontinental Water, Wastewater and Environmental Infrastructure Services Cooperative SA',
  description:
    'We supply drinking water and treat wastewater for two million homes and businesses along the Atlantic coast. Our engineers visit to read and replace meters, trace leaks, test water quality and repair the pipes between the street and your property. We write to you before every planned visit, and we never ask for payment or bank details at the door. If you are unsure about a caller, keep the door closed and phone the number printed on your latest bill. Our team will always be glad to wait outside.',
  revokeReason:
    'The subcontracting agreement for the northern district ended earlier than planned. The van, uniform and meter keys were returned to the depot on Friday, and all remaining visits went to the day shift.',
};

/** Together they cover the longest texts, other scripts, and wide, tall and transparent logos. */
export const EXTREME_CASES: ExtremeCase[] = [
  {
    label: 'longest',
    name: LONGEST.name,
    role: LONGEST.role,
    company: {
      name: LONGEST.companyName,
      website: 'customer-services.atlantic-intercontinental-water.example',
      description: LONGEST.description,
      logo: 'wide',
    },
  },
  {
    label: 'arabic',
    name: 'ليلى عبد الرحمن الحسيني',
    role: 'فنية صيانة',
    company: {
      name: 'شركة المنارة للكهرباء',
      description: 'صيانة الكهرباء للمنازل على مدار الساعة.',
      logo: 'tall',
    },
  },
  {
    label: 'japanese',
    name: '佐々木 美咲',
    role: 'ガス設備点検員',
    company: {
      name: '北峰ガス株式会社',
      description: 'ご家庭のガス設備を定期的に点検しています。',
      logo: 'transparent',
    },
  },
  {
    label: 'devanagari',
    name: 'प्रिया श्रीवास्तव',
    role: 'सुरक्षा निरीक्षक',
    company: { name: 'सूर्यकिरण ऊर्जा', website: null, description: null, logo: null },
  },
];
