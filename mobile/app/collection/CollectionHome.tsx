import { msg, showDay, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SettingsButton } from '@/app/more/settings/SettingsButton';
import { Choice, optionsOf, Page } from '@/components';
import { useToday, useWork } from '@/src/hooks/useSession';
import { HistoryView } from './HistoryView';
import { ReportView } from './report/ReportView';
import { TodayView } from './TodayView';

const VIEWS = { today: TodayView, history: HistoryView, report: ReportView };
type ViewName = keyof typeof VIEWS;
const VIEW_NAMES: Record<ViewName, string> = { today: msg('Today'), history: msg('History'), report: msg('Report') };

export function CollectionHome(): ReactNode {
  const navigation = useNavigation();
  const { business } = useWork();
  const today = useToday();
  const [view, setView] = useState<ViewName>('today');
  const Shown = VIEWS[view];
  return (
    <Page
      title={t('Collection')}
      subtitle={`${showDay(today)} · ${business.name}`}
      actions={<SettingsButton />}
      above={
        <Choice variant="tabs" label={t('View')} options={optionsOf(VIEW_NAMES)} value={view} onChange={setView} />
      }
      scroll={false}
      // On the report it would cover Share and the amounts.
      fab={
        view === 'report' ? undefined : { label: t('Add collection'), onPress: () => navigation.navigate('EntryForm') }
      }
    >
      <Shown />
    </Page>
  );
}
