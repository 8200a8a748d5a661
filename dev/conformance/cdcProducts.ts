import type { Product } from '../../src/domain/product';
import type { LivePair, ProductRule } from '../../src/domain/rules/ruleOptions';
import { spanIn } from './ranges';
import { all, text, type Element, type SupportingData } from './supportingData';

/** A product for each CVX code, and one more for each maker that some series asks for by name. */
export function productsOf({ schedule, series }: SupportingData): Product[] {
  const preferred = series.flatMap((one) => all(one, 'seriesDose', 'preferableVaccine'));
  const live = conflictsIn(schedule)
    .flatMap((conflict) => [...all(conflict, 'previous'), ...all(conflict, 'current')])
    .map(cvxOf);

  return vaccinesIn(schedule).flatMap((vaccine) => {
    const cvx = cvxOf(vaccine);
    const makers = preferred.filter((one) => cvxOf(one) === cvx).map((one) => text(one, 'mvx'));
    return [...new Set(['', ...makers])].map((maker): Product => ({
      id: productId(cvx, maker),
      name: text(vaccine, 'shortDescription'),
      nameJa: '',
      gtin: '',
      gtins: [],
      yjCode: null,
      antigen: all(vaccine, 'association')
        .filter((association) => !startsAfterBirth(association))
        .map((association) => text(association, 'antigen')),
      maker,
      route: 'im',
      routes: ['im'],
      live: live.includes(cvx),
      withdrawn: false,
    }));
  });
}

/** CDC writes one code both as 8 and as 08. */
export function productId(cvx: string, maker = ''): string {
  return `${Number(cvx)}/${maker}`;
}

/** The products of every maker for a list of codes such as "21; 94". */
export function idsFor(codes: string, products: Product[]): string[] {
  const prefixes = (codes.match(/\d+/g) ?? []).map((cvx) => productId(cvx));
  return products.map(({ id }) => id).filter((id) => prefixes.some((one) => id.startsWith(one)));
}

export function cvxOf(vaccine: Element | undefined): string {
  return text(vaccine, 'cvx');
}

export function livePairsOf(schedule: Element, products: Product[]): LivePair[] {
  return conflictsIn(schedule).map((conflict) => ({
    earlier: idsFor(cvxOf(all(conflict, 'previous')[0]), products),
    later: idsFor(cvxOf(all(conflict, 'current')[0]), products),
    days: spanIn(conflict, 'minConflictEndInterval')?.days ?? 0,
    daysAfterInvalid: spanIn(conflict, 'conflictEndInterval')?.days,
  }));
}

/** The vaccines that stand for another antigen from some age on. */
export function productRulesOf(schedule: Element, products: Product[]): ProductRule[] {
  return vaccinesIn(schedule).flatMap((vaccine) =>
    all(vaccine, 'association')
      .filter(startsAfterBirth)
      .map((association) => ({
        products: idsFor(cvxOf(vaccine), products),
        judgedAs: {
          minAge: spanIn(association, 'associationBeginAge') ?? {},
          antigens: [text(association, 'antigen')],
        },
      })),
  );
}

function startsAfterBirth(association: Element): boolean {
  return Object.values(spanIn(association, 'associationBeginAge') ?? {}).some((part) => part > 0);
}

function vaccinesIn(schedule: Element): Element[] {
  return all(schedule, 'cvxToAntigenMap', 'cvxMap');
}

function conflictsIn(schedule: Element): Element[] {
  return all(schedule, 'liveVirusConflicts', 'liveVirusConflict');
}
