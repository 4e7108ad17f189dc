import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { toast } from '@/src/dialogs';
import { chooseLanguage, useLanguage } from '@/src/language';
import { LANGUAGES } from '@/src/language/languages';
import { Choice } from './Choice';
import type { LabelledProps } from './Labelled';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }));

export function LanguageChoice({ of, ...labels }: LabelledProps & { of: 'screens' | 'documents' }): ReactNode {
  const language = useLanguage((state) => state[of]);
  const choose = (code: string): unknown =>
    chooseLanguage({ [of]: code }).catch(() => toast(t('The language could not be loaded or stored. Try again.')));
  return <Choice options={LANGUAGE_OPTIONS} value={language} onChange={choose} {...labels} />;
}
