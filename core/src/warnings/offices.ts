/** PAGASA's regional offices, each with its own page of heavy rainfall warnings. */
export const OFFICES = ['nlprsd', 'ncrprsd', 'slprsd', 'visprsd', 'minprsd'] as const;
export type Office = (typeof OFFICES)[number];

export const warningsSourceId = (office: Office): string => `rainfall-warnings-${office}`;

/** The offices' areas cut across the government's regions. Mindanao's has every other province. */
const PROVINCES: Record<Exclude<Office, 'minprsd'>, string> = {
  nlprsd:
    'Abra,Apayao,Aurora,Batanes,Benguet,Cagayan,Ifugao,Ilocos Norte,Ilocos Sur,Isabela,Kalinga,' +
    'La Union,Mountain Province,Nueva Vizcaya,Pangasinan,Quirino',
  ncrprsd:
    'Bataan,Batangas,Bulacan,Cavite,Laguna,Metro Manila,Nueva Ecija,Pampanga,Quezon,Rizal,Tarlac,' +
    'Zambales',
  slprsd:
    'Albay,Camarines Norte,Camarines Sur,Catanduanes,Marinduque,Masbate,Northern Samar,' +
    'Oriental Mindoro,Romblon,Sorsogon',
  visprsd:
    'Aklan,Antique,Biliran,Bohol,Capiz,Cebu,Eastern Samar,Guimaras,Iloilo,Leyte,Negros Occidental,' +
    'Negros Oriental,Occidental Mindoro,Palawan,Samar,Siquijor,Southern Leyte',
};

export const officeOf = (province: string): Office =>
  OFFICES.find(
    (office) => office !== 'minprsd' && PROVINCES[office].split(',').includes(province),
  ) ?? 'minprsd';

/** Provinces that a second office has also been seen to name. */
const ALSO_NAMED_BY = new Map<string, Office>([['Oriental Mindoro', 'visprsd']]);

/** Every office that may warn a province, its own first. */
export const officesOver = (province: string): Office[] =>
  [officeOf(province)].concat(ALSO_NAMED_BY.get(province) ?? []);
