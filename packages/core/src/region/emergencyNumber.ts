/** Right across Europe and much of the world, and mobile networks elsewhere pass it on to the local service. */
const MOBILE_STANDARD = '112';

/** Where police and ambulance have different numbers, this is the ambulance. */
const REGIONS_BY_NUMBER: Record<string, string> = {
  '000': 'AU CC CX NF',
  '101': 'IL PS',
  '102': 'NP',
  '103': 'BY UA',
  '104': 'CU',
  '106': 'PE',
  '110': 'JM',
  '111': 'NZ',
  '113': 'NO',
  '114': 'MU',
  '115': 'IR VN',
  '119': 'JP KR TW',
  '120': 'CN',
  '123': 'CO EG',
  '131': 'CL',
  '140': 'LB',
  '144': 'CH LI',
  '190': 'TN',
  '192': 'BR',
  '511': 'BB',
  '811': 'TT',
  '911': 'AG AI AR AS AW BM BS BZ CA CR DO EC GU HN JO KY LC MP MX PA PH PR PY SV TC US UY VE VI',
  '995': 'SG',
  '997': 'SA',
  '998': 'AE',
  '999': 'BD BH GB GG HK IM JE KE MO MY QA',
  '1122': 'PK',
  '1669': 'TH',
  '1990': 'LK',
  '9999': 'OM',
};

export function emergencyNumberOf(region: string | undefined): string {
  const match = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) => regions.split(' ').includes(region ?? ''));
  return match?.[0] ?? MOBILE_STANDARD;
}

/** Short codes are not valid phone numbers, so this bypasses the phone parser. Leading zeros count. */
export function parseEmergencyNumber(typed: string): string | undefined {
  const number = typed.normalize('NFKC').replace(/[\s().-]/g, '');
  return /^\+?\d{2,15}$/.test(number) ? number : undefined;
}
