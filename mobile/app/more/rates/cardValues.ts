import {
  chartText,
  decimalField,
  HIGHEST_RATE,
  msg,
  rateTermsInput,
  readTyped,
  termsBody,
  type Day,
  type MilkType,
  type RateCard,
  type Shift,
} from '@dairy/domain';

/** A card's terms as the form holds them. */
export interface TermValues {
  kind: 'formula' | 'chart';
  baseRate: string;
  baseFat: string;
  perFatPoint: string;
  withSnf: boolean;
  baseSnf: string;
  perSnfPoint: string;
  /** The chart that the form started from, as text. */
  firstChart: string;
}

export interface CardValues extends TermValues {
  milkType: MilkType;
  effectiveFrom: Day;
  effectiveShift: Shift;
  raise: string;
  raiseUnit: 'rupees' | 'percent';
}

type TermsBody = ReturnType<typeof termsBody>;

export const raiseField = decimalField(msg('Raise'), 2, -HIGHEST_RATE, HIGHEST_RATE);

export function valuesOfBody(body: TermsBody): TermValues {
  const { baseRate, baseFat, perFatPoint, baseSnf, perSnfPoint } = body;
  const chart = rateTermsInput.shape.chart.safeParse(body.chart).data;
  return {
    kind: body.chart ? 'chart' : 'formula',
    baseRate: baseRate ?? '',
    baseFat: baseFat ?? '',
    perFatPoint: perFatPoint ?? '',
    withSnf: !!baseSnf,
    baseSnf: baseSnf ?? '',
    perSnfPoint: perSnfPoint ?? '',
    firstChart: chart ? chartText(chart) : '',
  };
}

export function valuesOfCard(card: RateCard | undefined): TermValues {
  return valuesOfBody(termsBody(card ?? {}));
}

export function formulaBody(values: TermValues): TermsBody {
  return {
    baseRate: readTyped(values.baseRate),
    baseFat: readTyped(values.baseFat),
    perFatPoint: readTyped(values.perFatPoint),
    ...(values.withSnf && { baseSnf: readTyped(values.baseSnf), perSnfPoint: readTyped(values.perSnfPoint) }),
  };
}
