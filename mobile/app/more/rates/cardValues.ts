import {
  chartText,
  readTyped,
  toApi,
  type BodyOf,
  type ChartBody,
  type Day,
  type MilkType,
  type RateCard,
} from '@dairy/domain';

/** A card's terms as the form holds them. `chart` is the pasted text. */
export interface TermValues {
  kind: 'formula' | 'chart';
  baseRate: string;
  baseFat: string;
  perFatPoint: string;
  withSnf: boolean;
  baseSnf: string;
  perSnfPoint: string;
  chart: string;
}

export type CardValues = TermValues & { milkType: MilkType; effectiveFrom: Day };
export type TermsBody = Omit<BodyOf<'addRateCard'>, 'id' | 'milkType' | 'effectiveFrom'>;

export function valuesOfBody({ baseRate, baseFat, perFatPoint, baseSnf, perSnfPoint, chart }: TermsBody): TermValues {
  return {
    kind: chart ? 'chart' : 'formula',
    baseRate: baseRate ?? '',
    baseFat: baseFat ?? '',
    perFatPoint: perFatPoint ?? '',
    withSnf: !!baseSnf,
    baseSnf: baseSnf ?? '',
    perSnfPoint: perSnfPoint ?? '',
    chart: chart ? chartText(chart as ChartBody) : '',
  };
}

export function valuesOfCard(card: RateCard | undefined): TermValues {
  return valuesOfBody(card ? (toApi('rateCards', card) as TermsBody) : {});
}

export function formulaBody(values: TermValues): TermsBody {
  return {
    baseRate: readTyped(values.baseRate),
    baseFat: readTyped(values.baseFat),
    perFatPoint: readTyped(values.perFatPoint),
    ...(values.withSnf && { baseSnf: readTyped(values.baseSnf), perSnfPoint: readTyped(values.perSnfPoint) }),
  };
}
