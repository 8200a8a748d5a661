import type { Route } from './product';

export const SITES = [
  'left_arm',
  'right_arm',
  'left_thigh',
  'right_thigh',
  'mouth',
  'nose',
] as const;
export type Site = (typeof SITES)[number];

type Sites = [Site, ...Site[]];

const ARMS: Sites = ['left_arm', 'right_arm'];
const THIGHS: Sites = ['left_thigh', 'right_thigh'];

const SITES_BY_ROUTE: Record<Route, Sites> = {
  sc: [...ARMS, ...THIGHS],
  im: [...ARMS, ...THIGHS],
  id: ARMS,
  percutaneous: ARMS,
  oral: ['mouth'],
  nasal: ['nose'],
};

export function sitesFor(route: Route): Sites {
  return SITES_BY_ROUTE[route];
}

/** Prefers a site not yet used at this visit. An infant's arm has too little muscle to inject. */
export function suggestSite(route: Route, ageInMonths: number, used: Site[]): Site {
  const sites = route === 'im' && ageInMonths < 12 ? THIGHS : sitesFor(route);
  return sites.find((site) => !used.includes(site)) ?? sites[0];
}
