import { customerStatementsDocument, type CustomerStatement, type DayRange } from '@dairy/domain';
import type { ReactNode } from 'react';
import { ExportButtons } from '@/app/collection/report/ExportButtons';
import { useNames } from '@/src/hooks/useNames';
import { useWork } from '@/src/hooks/useSession';
import { forFarmers } from '@/src/language';

export function ShareStatements({
  statements,
  range,
}: {
  statements: CustomerStatement[];
  range: DayRange;
}): ReactNode {
  const { business } = useWork();
  const names = useNames();
  const heading = { business, range, notes: [] };
  return <ExportButtons pdf={() => forFarmers(() => customerStatementsDocument(heading, statements, names.lines))} />;
}
