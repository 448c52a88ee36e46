export const SITE = 'https://www.pagasa.dost.gov.ph';
export const FILES = 'https://pubfiles.pagasa.dost.gov.ph/tamss/weather';
export const SITE_HOSTS = ['www.pagasa.dost.gov.ph', 'bagong.pagasa.dost.gov.ph'];
export const FILE_HOSTS = ['pubfiles.pagasa.dost.gov.ph'];
