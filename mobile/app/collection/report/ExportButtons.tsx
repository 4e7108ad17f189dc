import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Column, Inline, toast } from '@/components';
import type { HtmlDocument, TextDocument } from '@/src/platform/documents';
import { printHtml, sharePdf } from '@/src/platform/print';
import { shareFile } from '@/src/platform/share';

interface ExportButtonsProps {
  /** A document is made only when it is asked for. */
  pdf: () => HtmlDocument;
  csv?: () => TextDocument;
}

export const orExplain = (exporting: Promise<void>): Promise<void> =>
  exporting.catch((error: Error) => toast(t('Not exported. {{reason}}', { reason: error.message })));

export function ExportButtons({ pdf, csv }: ExportButtonsProps): ReactNode {
  return (
    <Inline wrap>
      <Column style={{ flexGrow: 1 }}>
        <Button variant="outline" label={t('Export PDF')} onPress={() => orExplain(printHtml(pdf()))} />
      </Column>
      {csv && <Button variant="outline" label={t('CSV')} onPress={() => orExplain(shareFile(csv()))} />}
      <Column style={{ flexGrow: 1 }}>
        <Button label={t('Share')} icon="share-variant-outline" onPress={() => orExplain(sharePdf(pdf()))} />
      </Column>
    </Inline>
  );
}
