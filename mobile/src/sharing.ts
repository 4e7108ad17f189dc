import { toast } from './dialogs';
import { shareText } from './platform/share';

/** Opens the share sheet. It says so where a browser could only copy the text, or could do neither. */
export async function offerText(noun: string, text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied') toast(`${noun} copied`);
  } catch (error) {
    toast(`The ${noun.toLowerCase()} was not shared. ${(error as Error).message}`);
  }
}
