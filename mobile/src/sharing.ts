import { t } from '@dairy/domain';
import { toast } from './dialogs';
import { shareText } from './platform/share';

/** Opens the share sheet. It says so where a browser could only copy the text, or could do neither. */
export async function offerText(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') toast(t('Copied'));
  } catch (error) {
    toast(t('Not shared. {{reason}}', { reason: (error as Error).message }));
  }
}
