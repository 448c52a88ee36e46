export const METRO_MANILA = 'Metro Manila';

/** Former and everyday names of provinces. */
export const OTHER_PROVINCE_NAMES: Readonly<Record<string, readonly string[]>> = {
  [METRO_MANILA]: ['NCR', 'National Capital Region', 'Metropolitan Manila', 'Kalakhang Maynila'],
  'Camarines Norte': ['Cam Norte'],
  'Camarines Sur': ['Cam Sur'],
  Cotabato: ['North Cotabato'],
  'Davao de Oro': ['Compostela Valley', 'ComVal'],
  'Dinagat Islands': ['Dinagat', 'Dinagat Island'],
  'Maguindanao del Norte': ['Maguindanao'],
  'Maguindanao del Sur': ['Maguindanao'],
  'Occidental Mindoro': ['Mindoro Occidental', 'Occ. Mindoro'],
  'Oriental Mindoro': ['Mindoro Oriental', 'Or. Mindoro'],
  Samar: ['Western Samar'],
};
